import {
  type ArrivalSubscription,
  createJourneyReference,
  getAlightingStop,
  type Journey,
  MAX_ARRIVAL_SUBSCRIPTION_COUNT,
} from '@departure-tracker/domain';
import { shallowEqual } from 'react-redux';

import { useApp } from '../../app/AppContext';
import { useNowMs } from '../../hooks/useNowMs';
import { createUuid } from '../../platform/createUuid';
import {
  deleteSubscription,
  listUnexpiredSubscriptions,
  saveSubscription,
} from '../../store/arrivalSubscriptionsSlice';
import { useAppSelector } from '../../store/useAppSelector';

interface ArrivalSubscriptionControls {
  subscription: ArrivalSubscription | undefined;
  isLimitReached: boolean;
  /** Creates the subscription, or changes its `leadMin`. */
  watchArrival: (leadMin: number) => void;
  stopWatching: () => void;
}

export function useArrivalSubscription(journey: Journey): ArrivalSubscriptionControls {
  const { device, store } = useApp();
  const nowMs = useNowMs();
  const subscriptions = listUnexpiredSubscriptions(
    useAppSelector((state) => state.arrivalSubscriptions),
    nowMs,
  );
  const schedArr = getAlightingStop(journey).schedArr ?? journey.arriveAt;
  const journeyReference = { ...createJourneyReference(journey), schedArr };
  const subscription = subscriptions.find((candidate) =>
    shallowEqual(candidate.journeyReference, journeyReference),
  );

  function watchArrival(leadMin: number): void {
    const id = subscription?.id ?? createUuid(device);
    store.dispatch(
      saveSubscription({ subscription: { id, journeyReference, schedArr, leadMin }, nowMs }),
    );
  }

  function stopWatching(): void {
    if (subscription) {
      store.dispatch(deleteSubscription(subscription.id));
    }
  }

  return {
    subscription,
    isLimitReached: !subscription && subscriptions.length >= MAX_ARRIVAL_SUBSCRIPTION_COUNT,
    watchArrival,
    stopWatching,
  };
}
