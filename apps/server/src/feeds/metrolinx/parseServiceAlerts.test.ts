import { createSchedule } from '../../../test/factories/createSchedule';
import { createServiceAlert } from '../../../test/factories/metrolinxResponses';
import { toInstant } from '../../../test/support/torontoTime';
import { parseServiceAlerts } from './parseServiceAlerts';

let schedule;

beforeAll(async () => {
  schedule = await createSchedule({
    routes: [{ id: '09261126-GT', shortName: 'KI', name: 'Kitchener', type: 2 }],
    trips: [
      { id: '1000', lineId: 'LW', stops: 'OA 08:00, UN 08:30' },
      { id: '3000', lineId: '09261126-GT', stops: 'UN 09:00, KP 09:20' },
    ],
  });
});

function parseAlerts(...messages) {
  const batch = {
    timestampMs: Date.parse(toInstant('08:00')),
    rawEntities: messages.map(createServiceAlert),
  };
  return parseServiceAlerts(batch, schedule).entities;
}

describe('parseServiceAlerts at 08:00 on 2026-11-09', () => {
  it.each([
    [{ SubCategory: 'Train Delay' }, 'warning'],
    [{ SubCategory: 'Train Cancellation' }, 'severe'],
    [{ Category: 'Amenity' }, 'info'],
    [{ PostedDateTime: '2026-11-08 08:00:00' }, 'warning'],
    [{ PostedDateTime: '2026-11-08 07:59:59' }, 'info'],
  ])('gives %j the severity %s', (message, expected) => {
    expect(parseAlerts(message)[0].severity).toBe(expected);
  });

  it('resolves the line code GT to the line KI', () => {
    const [alert] = parseAlerts({ Lines: [{ Code: 'GT' }] });

    expect(alert.selectors[0].lineIds).toEqual(['KI']);
  });

  it('names a station once when the alert lists two of its stops', () => {
    const [alert] = parseAlerts({ Stops: [{ Code: 'OA' }, { Code: '00137' }] });

    expect(alert.selectors[0].stationIds).toEqual(['OA']);
  });

  it.each([
    ['2026-11-08 08:10:00', '2026-11-08'],
    ['2026-11-08 22:00:00', '2026-11-09'],
  ])('resolves an 08:00 trip posted at %s to the run of %s', (PostedDateTime, serviceDate) => {
    const [alert] = parseAlerts({ PostedDateTime, Trips: [{ TripNumber: '1000' }] });

    expect(alert.selectors[0].trips).toEqual([{ tripId: '1000', serviceDate }]);
  });

  it('does not restrict an alert about a trip to its stations', () => {
    const [alert] = parseAlerts({ Trips: [{ TripNumber: '1000' }], Stops: [{ Code: 'OA' }] });

    expect(alert.selectors[0].stationIds).toEqual([]);
  });

  it('applies an amenity notice to its station after the trips that it names have run', () => {
    const alerts = parseAlerts({
      Category: 'Amenity',
      PostedDateTime: '2026-09-01 02:00:00',
      Trips: [{ TripNumber: '1000' }],
      Stops: [{ Code: 'OA' }],
    });

    expect(alerts).toMatchObject([{ selectors: [{ stationIds: ['OA'], trips: [] }] }]);
  });

  it.each([
    { Lines: [{ Code: 'UP' }] },
    { Stops: [{ Code: 'unknown' }] },
    { Trips: [{ TripNumber: 'unknown' }] },
  ])('drops an alert whose subject %j is not in the timetable', (message) => {
    expect(parseAlerts(message)).toEqual([]);
  });

  it('orders a parent before its update', () => {
    const alerts = parseAlerts({ Code: 'M02', ParentCode: 'M01' }, { Code: 'M01' });

    expect(alerts).toMatchObject([{ id: 'M01' }, { id: 'M02', parentId: 'M01' }]);
  });

  it('separates sentences that run together', () => {
    const [alert] = parseAlerts({ BodyEnglish: 'Closed until 5 p.m.Use the stairs.' });

    expect(alert.body).toBe('Closed until 5 p.m. Use the stairs.');
  });
});
