import { listNearest } from './nearbyItems';

function listNearestLatitudes(latitudes, count) {
  const items = latitudes.map((lat) => ({ lat, lon: 0 }));
  return listNearest(items, { lat: 0, lon: 0 }, count).map(({ item }) => item.lat);
}

it('keeps the nearest items, nearest first', () => {
  expect(listNearestLatitudes([5, 2, 4, 1, 6, 3], 3)).toEqual([1, 2, 3]);
});

it('keeps every item when there are fewer than count', () => {
  expect(listNearestLatitudes([2, 1], 5)).toEqual([1, 2]);
});
