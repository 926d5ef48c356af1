import {
  type ArrivalSubscription,
  formatClockTime,
  getAlightingStop,
  type Journey,
} from '@departure-tracker/domain';
import { memo, type ReactNode, useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { Box } from '../../components/base/Box';
import { IconButton } from '../../components/base/IconButton';
import { LIST_ROW_LAYOUT } from '../../components/base/ListRow';
import { RowLabel } from '../../components/base/RowLabel';
import { Section } from '../../components/base/Section';
import { FreshnessProvider, useDisplayContext } from '../../components/live/FreshnessProvider';
import { useNowMs } from '../../hooks/useNowMs';
import { useOpenJourney } from '../../navigation/useOpenJourney';
import { useNetwork } from '../../network/NetworkContext';
import { joinDetails } from '../../presentation/joinText';
import { formatRoute } from '../../presentation/journeyText';
import { appendDetail, getJourneyDisplay } from '../../presentation/RunDisplay';
import { formatOtherDay } from '../../presentation/TimeDisplay';
import { useTripQuery } from '../../queries/useTripQuery';
import {
  deleteSubscription,
  listUnexpiredSubscriptions,
} from '../../store/arrivalSubscriptionsSlice';
import { useAppSelector } from '../../store/useAppSelector';
import { DeletableRunRow } from './DeletableRunRow';

interface ArrivalRowProps {
  journey: Journey;
  onDelete: () => void;
}

const ArrivalRow = memo(function ArrivalRow({ journey, onDelete }: ArrivalRowProps): ReactNode {
  const openJourney = useOpenJourney();
  const context = useDisplayContext();
  const display = appendDetail(
    getJourneyDisplay(journey, 'arrival', context),
    joinDetails('Arrival', formatOtherDay(journey.arriveAt, context)),
  );
  return (
    <DeletableRunRow
      runDisplay={display}
      onPress={() => openJourney(journey)}
      onDelete={onDelete}
    />
  );
});

function WatchedTrip({ subscription }: { subscription: ArrivalSubscription }): ReactNode {
  const { id, journeyReference, schedArr } = subscription;
  const dispatch = useDispatch();
  const network = useNetwork();
  const query = useTripQuery(journeyReference);
  const journey = query.data?.journey;
  const hasArrived = journey && getAlightingStop(journey).hasArrived;
  const stopWatching = useCallback(() => dispatch(deleteSubscription(id)), [dispatch, id]);

  useEffect(() => {
    if (hasArrived) {
      stopWatching();
    }
  }, [hasArrived, stopWatching]);

  if (!journey) {
    return (
      <Box {...LIST_ROW_LAYOUT}>
        <RowLabel
          label={formatRoute(journeyReference.originId, journeyReference.destId, network)}
          description={`Due at ${formatClockTime(schedArr, network.region.timeZone)}`}
        />
        <IconButton icon="x" label="Stop watching" onPress={stopWatching} />
      </Box>
    );
  }
  return (
    <FreshnessProvider query={query}>
      <ArrivalRow journey={journey} onDelete={stopWatching} />
    </FreshnessProvider>
  );
}

export function WatchedTrips(): ReactNode {
  const subscriptions = listUnexpiredSubscriptions(
    useAppSelector((state) => state.arrivalSubscriptions),
    useNowMs(),
  );
  return (
    subscriptions.length > 0 && (
      <Section title="Watching">
        {subscriptions.map((subscription) => (
          <WatchedTrip key={subscription.id} subscription={subscription} />
        ))}
      </Section>
    )
  );
}
