import type { Weather } from '@departure-tracker/domain';

const ICON_GROUPS: { iconCode: Weather['iconCode']; iconNumbers: number[] }[] = [
  { iconCode: 'clear-day', iconNumbers: [0, 1] },
  { iconCode: 'clear-night', iconNumbers: [30, 31] },
  { iconCode: 'partly-cloudy-day', iconNumbers: [2, 4, 5, 22] },
  { iconCode: 'partly-cloudy-night', iconNumbers: [32, 34, 35] },
  { iconCode: 'cloudy', iconNumbers: [3, 10, 33] },
  { iconCode: 'rain', iconNumbers: [6, 11, 12, 13, 28, 36] },
  { iconCode: 'sleet', iconNumbers: [7, 14, 15, 27, 37] },
  { iconCode: 'snow', iconNumbers: [8, 16, 17, 18, 25, 26, 38, 40] },
  { iconCode: 'thunder', iconNumbers: [9, 19, 39, 46, 47] },
  { iconCode: 'fog', iconNumbers: [23, 24, 44] },
  { iconCode: 'wind', iconNumbers: [43, 45] },
];

/** Maps one of Environment Canada's icon numbers to an icon that the app bundles. */
export function getIconCode(iconNumber: number): Weather['iconCode'] {
  return ICON_GROUPS.find((group) => group.iconNumbers.includes(iconNumber))?.iconCode ?? 'unknown';
}
