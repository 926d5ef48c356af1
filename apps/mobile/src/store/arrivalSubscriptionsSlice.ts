import {
  ARRIVAL_SUBSCRIPTION_TTL_MIN,
  type ArrivalSubscription,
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
      const otherSubscriptions = subscriptions.filter(({ id }) => id !== payload.subscription.id);
      return [
        ...listUnexpiredSubscriptions(otherSubscriptions, payload.nowMs),
        payload.subscription,
      ];
    },
    deleteSubscription: (subscriptions, { payload: subscriptionId }: PayloadAction<string>) =>
      subscriptions.filter(({ id }) => id !== subscriptionId),
  },
  extraReducers: (builder) => {
    builder.addCase(deleteUserData, () => initialState);
  },
});

export const { saveSubscription, deleteSubscription } = arrivalSubscriptionsSlice.actions;
