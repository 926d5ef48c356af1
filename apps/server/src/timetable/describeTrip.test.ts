import { describeTrip } from './describeTrip';

function describeBusTrip(overrides) {
  return describeTrip({ id: 'trip-1', line: { id: '41' }, ...overrides }, 'Last Stop');
}

describe('tripNumber', () => {
  it('is trip_short_name when that is set', () => {
    expect(describeBusTrip({ id: '20261109-41-41453', shortName: '7' }).tripNumber).toBe('7');
  });

  it('is the last part of a trip_id that starts with a date', () => {
    expect(describeBusTrip({ id: '20261109-41-X1453' }).tripNumber).toBe('X1453');
  });

  it('is any other trip_id in full', () => {
    expect(describeBusTrip({ id: 'weekday-41-3' }).tripNumber).toBe('weekday-41-3');
  });
});

describe('headsign', () => {
  it.each(['41 - Square One', '41 – Square One'])('loses the line prefix of "%s"', (headsign) => {
    const labels = describeBusTrip({ headsign });

    expect(labels).toMatchObject({ headsign: 'Square One', branch: null });
  });

  it('gives its branch prefix to branch', () => {
    const labels = describeBusTrip({ headsign: '41A - Square One' });

    expect(labels).toMatchObject({ headsign: 'Square One', branch: '41A' });
  });

  it.each(['Airport - Terminal 1', '410 - Steeles'])(
    'keeps the other prefix of "%s"',
    (headsign) => {
      expect(describeBusTrip({ headsign })).toMatchObject({ headsign, branch: null });
    },
  );

  it("is the last stop's name when trip_headsign is blank", () => {
    expect(describeBusTrip({ headsign: undefined }).headsign).toBe('Last Stop');
  });
});
