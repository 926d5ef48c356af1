import { findMode } from './findMode';

describe('findMode', () => {
  it.each([0, 1, 2, 106, 401, 900])('returns train for route_type %i', (routeType) => {
    expect(findMode(routeType)).toBe('train');
  });

  it.each([3, 11, 200, 714, 800])('returns bus for route_type %i', (routeType) => {
    expect(findMode(routeType)).toBe('bus');
  });

  it.each([4, 6, 1000, 1.5, NaN])('returns undefined for route_type %d', (routeType) => {
    expect(findMode(routeType)).toBeUndefined();
  });
});
