import { MAX_WEATHER_AGE_MIN, MINUTE_MS, type Weather } from '@departure-tracker/domain';
import type { ReactNode } from 'react';

import { Icon } from '../../components/base/Icon';
import { Row } from '../../components/base/Row';
import { Text } from '../../components/base/Text';
import { useNowMs } from '../../hooks/useNowMs';
import { useNetwork } from '../../network/NetworkContext';
import { useHomeStation } from '../../network/useHomeStation';
import type { IconName } from '../../platform/IconName';
import { formatTemperature } from '../../presentation/units';
import { usePositionQuery } from '../../queries/usePositionQuery';
import { useWeatherQuery } from '../../queries/useWeatherQuery';
import { useAppSelector } from '../../store/useAppSelector';

const WEATHER_ICONS: Record<Weather['iconCode'], IconName> = {
  'clear-day': 'sun',
  'clear-night': 'moon',
  'partly-cloudy-day': 'cloud-sun',
  'partly-cloudy-night': 'cloud-moon',
  cloudy: 'cloud',
  rain: 'cloud-rain',
  sleet: 'cloud-hail',
  snow: 'cloud-snow',
  thunder: 'cloud-lightning',
  fog: 'cloud-fog',
  wind: 'wind',
  unknown: 'thermometer',
};

export function WeatherSummary(): ReactNode {
  const { hub } = useNetwork();
  const home = useHomeStation();
  const nowMs = useNowMs();
  const units = useAppSelector((state) => state.prefs.units);
  const position = usePositionQuery().data;
  const { data: weather, isError } = useWeatherQuery(position ?? home ?? hub);

  if (
    !weather ||
    isError ||
    nowMs - Date.parse(weather.fetchedAt) > MAX_WEATHER_AGE_MIN * MINUTE_MS
  ) {
    return null;
  }
  const temperature = formatTemperature(weather.tempC, units);
  return (
    <Row
      accessible
      aria-label={`Weather: ${temperature}, ${weather.condition}`}
      gap="s"
      paddingHorizontal="xs"
      flexShrink={1}
    >
      <Icon name={WEATHER_ICONS[weather.iconCode]} />
      <Text variant="label">{temperature}</Text>
      <Text variant="detail" flexShrink={1}>
        {weather.condition}
      </Text>
    </Row>
  );
}
