import { computeDestinationPoint } from 'geolib';

import { groupStops } from './groupStops';

function createStop(id, { metresNorth = 0, ...overrides } = {}) {
  const { latitude, longitude } = computeDestinationPoint({ lat: 43, lon: -79 }, metresNorth, 0);
  const defaults = {
    name: `Stop ${id}`,
    isRail: false,
    isParentStation: false,
    parentStation: null,
  };
  return { id, lat: latitude, lon: longitude, ...defaults, ...overrides };
}

/** Returns the sorted stop ids of each station, by the id of its main stop. */
function groupStopIds(stops) {
  const groups = groupStops(stops, new Set(stops.filter((stop) => stop.isRail)));
  return Object.fromEntries(
    [...groups].map(([mainStop, members]) => [mainStop.id, members.map(({ id }) => id).sort()]),
  );
}

describe('groupStops', () => {
  it('groups a child under its parent_station at any distance', () => {
    const parent = createStop('P', { isParentStation: true });
    const child = createStop('A', { parentStation: parent, metresNorth: 900 });

    expect(groupStopIds([child, parent])).toEqual({ P: ['A', 'P'] });
  });

  it('joins a bus stop to a rail stop 350 m away', () => {
    const stops = [createStop('A', { metresNorth: 350 }), createStop('R', { isRail: true })];

    expect(groupStopIds(stops)).toEqual({ R: ['A', 'R'] });
  });

  it('keeps a bus stop apart from a rail stop 351 m away', () => {
    const stops = [createStop('A', { metresNorth: 351 }), createStop('R', { isRail: true })];

    expect(groupStopIds(stops)).toEqual({ A: ['A'], R: ['R'] });
  });

  it('joins a bus stop to the nearer of two rail stations', () => {
    const stops = [
      createStop('R1', { isRail: true }),
      createStop('A', { metresNorth: 200 }),
      createStop('R2', { isRail: true, metresNorth: 300 }),
    ];

    expect(groupStopIds(stops)).toEqual({ R1: ['R1'], R2: ['A', 'R2'] });
  });

  it('joins a bus stop to a parent station that has a rail platform', () => {
    const parent = createStop('P', { isParentStation: true });
    const platform = createStop('R', { parentStation: parent, isRail: true });

    expect(groupStopIds([parent, platform, createStop('A')])).toEqual({ P: ['A', 'P', 'R'] });
  });

  it('merges nearby stops with equal names under the lowest id', () => {
    const stops = [
      createStop('B', { name: 'Main St.' }),
      createStop('A', { name: 'Main St.', metresNorth: 350 }),
    ];

    expect(groupStopIds(stops)).toEqual({ A: ['A', 'B'] });
  });

  it('merges nearby rail platforms with equal names', () => {
    const stops = ['R1', 'R2'].map((id) => createStop(id, { name: 'Central', isRail: true }));

    expect(groupStopIds(stops)).toEqual({ R1: ['R1', 'R2'] });
  });

  it('keeps stops with equal names apart at 351 m', () => {
    const stops = [
      createStop('A', { name: 'Main St.' }),
      createStop('B', { name: 'Main St.', metresNorth: 351 }),
    ];

    expect(groupStopIds(stops)).toEqual({ A: ['A'], B: ['B'] });
  });

  it('keeps adjacent bus stops with different names apart', () => {
    expect(groupStopIds([createStop('A'), createStop('B')])).toEqual({ A: ['A'], B: ['B'] });
  });
});
