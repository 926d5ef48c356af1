import { createBoardRow, createDisplayContext } from '../../test/factories/records';
import { describeRun, getBoardRowDisplay } from './RunDisplay';

function getDisplay(overrides, context = createDisplayContext()) {
  return getBoardRowDisplay(createBoardRow(overrides), 'departure', context);
}

describe('getBoardRowDisplay', () => {
  it('shows no platform for an unassigned bus away from the hub', () => {
    expect(getDisplay({ lineId: '41', stop: { stationId: 'OA' } }).platform).toBeUndefined();
  });

  it('shows an unassigned platform for a bus at the hub', () => {
    expect(getDisplay({ lineId: '41', stop: { stationId: 'UN' } }).platform).toMatchObject({
      platform: null,
    });
  });

  it('names the day of a departure that is not today', () => {
    expect(getDisplay({}, createDisplayContext({ today: '2026-11-08' })).detail).toBe('Tomorrow');
  });
});

describe('describeRun', () => {
  it('speaks a delay and a platform change as one sentence', () => {
    const display = getDisplay({
      delayMin: 8,
      stop: { time: '09:05', predictedTime: '09:13', platform: '5 & 6', previousPlatform: '9' },
    });

    expect(describeRun(display)).toBe(
      '09:05 train to Union, delayed 8 minutes, leaves at 09:13, new platform 5 and 6, was 9.',
    );
  });

  it('names a bus by its branch', () => {
    expect(describeRun(getDisplay({ lineId: '41', branch: '41A' }))).toBe(
      '08:00 bus 41A to Union, scheduled.',
    );
  });
});
