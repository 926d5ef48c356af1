import {
  ARRIVAL_SUBSCRIPTION_TTL_MIN,
  type ArrivalSubscription,
  MAX_ARRIVAL_SUBSCRIPTION_COUNT,
  MINUTE_MS,
} from '@departure-tracker/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { deleteUserData } from './deleteUserData';

export function listUnexpiredSubscriptions(
  subscriptions: ArrivalSubscription[],
  nowMs: number,
): ArrivalSubscription[] {
  return subscriptions.filter(
    ({ schedArr }) => nowMs < Date.parse(schedArr) + ARRIVAL_SUBSCRIPTION_TTL_MIN * MINUTE_MS,
  );
}

const initialState: ArrivalSubscription[] = [];

export const arrivalSubscriptionsSlice = createSlice({
  name: 'arrivalSubscriptions',
  initialState,
  reducers: {
    saveSubscription: (
      subscriptions,
      { payload }: PayloadAction<{ subscription: ArrivalSubscription; nowMs: number }>,
    ) => {
      const { subscription, nowMs } = payload;
      const otherSubscriptions = listUnexpiredSubscriptions(subscriptions, nowMs).filter(
        ({ id }) => id !== subscription.id,
      );
      // The server refuses a whole PUT that exceeds the limit, which would stop every alert.
      return otherSubscriptions.length < MAX_ARRIVAL_SUBSCRIPTION_COUNT
        ? [...otherSubscriptions, subscription]
        : subscriptions;
    },
    deleteSubscription: (subscriptions, { payload: subscriptionId }: PayloadAction<string>) =>
      subscriptions.filter(({ id }) => id !== subscriptionId),
  },
  extraReducers: (builder) => {
    builder.addCase(deleteUserData, () => initialState);
  },
});

export const { saveSubscription, deleteSubscription } = arrivalSubscriptionsSlice.actions;
