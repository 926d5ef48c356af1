import { getBusStopLabel } from './getBusStopLabel';

const STATION = { name: 'Weston GO', shortName: 'Weston' };

describe('getBusStopLabel', () => {
  it.each([
    ['Weston GO', null],
    ['Weston GO Bus', 'Bus stop'],
    ['Weston Bus Terminal', 'Bus terminal'],
    ['Weston Rd. @ John St.', 'Weston Rd. @ John St.'],
  ])('labels "%s" at Weston GO as %j', (stopName, expectedLabel) => {
    expect(getBusStopLabel(stopName, STATION)).toBe(expectedLabel);
  });
});
