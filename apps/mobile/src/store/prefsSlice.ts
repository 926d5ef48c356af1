import { type InstallationRequest, LEAD_MIN } from '@departure-tracker/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { deleteUserData } from './deleteUserData';

type PrefsState = InstallationRequest['prefs'];

const initialState: PrefsState = {
  homeStationId: null,
  notificationsOn: true,
  leadMin: LEAD_MIN.default,
  guaranteeAlertsOn: true,
  theme: 'system',
  units: 'metric',
  pushToken: null,
  pushPlatform: null,
};

export const prefsSlice = createSlice({
  name: 'prefs',
  initialState,
  reducers: {
    updatePrefs: (prefs, { payload }: PayloadAction<Partial<PrefsState>>) => ({
      ...prefs,
      ...payload,
    }),
  },
  extraReducers: (builder) => {
    // The token belongs to the device, which does not report it again until the next launch.
    builder.addCase(deleteUserData, ({ pushToken, pushPlatform }) => ({
      ...initialState,
      pushToken,
      pushPlatform,
    }));
  },
});

export const { updatePrefs } = prefsSlice.actions;
