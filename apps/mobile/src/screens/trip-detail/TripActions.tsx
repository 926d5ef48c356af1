import {
  ARRIVAL_LEAD_MIN,
  getAlightingStop,
  MAX_ARRIVAL_SUBSCRIPTION_COUNT,
  type TripResponse,
} from '@departure-tracker/domain';
import type { ReactNode } from 'react';

import { useApp } from '../../app/AppContext';
import { AlertStatusBanner } from '../../components/AlertStatusBanner';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { Row } from '../../components/base/Row';
import { StepperRow } from '../../components/base/StepperRow';
import { Text } from '../../components/base/Text';
import { useDisplayContext } from '../../components/live/FreshnessProvider';
import { useNavigator } from '../../navigation/ScreenContext';
import { formatShareText } from './describeArrival';
import { useArrivalSubscription } from './useArrivalSubscription';

export function TripActions({ trip }: { trip: TripResponse }): ReactNode {
  const { journey, vehiclePosition } = trip;
  const { dialogs, monitoring } = useApp().device;
  const navigator = useNavigator();
  const context = useDisplayContext();
  const { subscription, isLimitReached, watchArrival, stopWatching } =
    useArrivalSubscription(journey);
  const canWatch = journey.status !== 'completed' && !getAlightingStop(journey).hasArrived;

  return (
    <>
      <Row gap="s" flexWrap="wrap">
        {vehiclePosition && (
          <Button
            variant="secondary"
            icon="map"
            label="Show on map"
            flexGrow={1}
            onPress={() => navigator.pushScreen('Map', { focusedVehicle: vehiclePosition })}
          />
        )}
        {canWatch && (
          <Button
            variant={subscription ? 'tonal' : 'secondary'}
            icon={subscription ? 'check' : 'bell-ring'}
            label="Watch"
            role="switch"
            aria-checked={subscription !== undefined}
            disabled={isLimitReached}
            flexGrow={1}
            onPress={subscription ? stopWatching : () => watchArrival(ARRIVAL_LEAD_MIN.default)}
          />
        )}
        <Button
          variant="secondary"
          icon="share"
          label="Share"
          flexGrow={1}
          onPress={() =>
            void dialogs.shareText(formatShareText(journey, context)).catch(monitoring.captureError)
          }
        />
      </Row>
      {canWatch && isLimitReached && (
        <Text variant="detail" paddingHorizontal="xs">
          You’re watching {MAX_ARRIVAL_SUBSCRIPTION_COUNT} trips. Remove one in Favourites to watch
          this one.
        </Text>
      )}
      {canWatch && subscription && (
        <>
          <Card>
            <StepperRow
              label="Reminder"
              description="Before it arrives. You’ll also hear of delays."
              valueMin={subscription.leadMin}
              range={ARRIVAL_LEAD_MIN}
              stepMin={5}
              onChange={watchArrival}
            />
          </Card>
          <AlertStatusBanner />
        </>
      )}
    </>
  );
}
