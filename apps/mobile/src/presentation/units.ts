import type { Prefs } from '@departure-tracker/domain';
import { convertDistance } from 'geolib';

export function formatDistance(distanceMetres: number, units: Prefs['units']): string {
  if (units === 'imperial') {
    return `${convertDistance(distanceMetres, 'mi').toFixed(1)} mi`;
  }
  const roundedMetres = Math.round(distanceMetres / 10) * 10;
  return roundedMetres < 1000 ? `${roundedMetres} m` : `${(distanceMetres / 1000).toFixed(1)} km`;
}

export function formatTemperature(tempC: number, units: Prefs['units']): string {
  const text =
    units === 'imperial' ? `${Math.round(tempC * 1.8 + 32)}°F` : `${Math.round(tempC)}°C`;
  return text.replace('-', '−');
}
