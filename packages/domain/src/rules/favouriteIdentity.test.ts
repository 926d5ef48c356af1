import { isDuplicateFavourite } from './favouriteIdentity';

const TRIP = {
  originId: 'OA',
  destId: 'UN',
  schedDepTime: '08:00',
  legs: [{ lineId: 'LW', tripNumber: '1000' }],
};

it.each([
  ['the same pattern under another trip number', { legs: [{ lineId: 'LW', tripNumber: '1002' }] }],
  ['the same trip number 30 minutes later', { schedDepTime: '08:30' }],
])('is true for %s', (_description, changes) => {
  expect(isDuplicateFavourite(TRIP, { ...TRIP, ...changes })).toBe(true);
});

it.each([
  ['the same trip number 31 minutes later', { schedDepTime: '08:31' }],
  ['another destination', { destId: 'EX' }],
  ['another line at the same time', { legs: [{ lineId: '18', tripNumber: '1000' }] }],
])('is false for %s', (_description, changes) => {
  expect(isDuplicateFavourite(TRIP, { ...TRIP, ...changes })).toBe(false);
});
