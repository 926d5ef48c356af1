import { idSchema } from '@departure-tracker/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { deleteUserData } from './deleteUserData';

const MAX_RECENT_STATION_COUNT = 6;

export const recentsStateSchema = z.object({
  /** Most recent first. */
  stationIds: z.array(idSchema),
  lastSearch: z.object({ originId: idSchema, destId: idSchema }).nullable(),
});
type RecentsState = z.infer<typeof recentsStateSchema>;

const initialState: RecentsState = { stationIds: [], lastSearch: null };

export const recentsSlice = createSlice({
  name: 'recents',
  initialState,
  reducers: {
    addRecentStation: (recents, { payload: stationId }: PayloadAction<string>) => {
      const otherIds = recents.stationIds.filter((id) => id !== stationId);
      recents.stationIds = [stationId, ...otherIds].slice(0, MAX_RECENT_STATION_COUNT);
    },
    setLastSearch: (recents, { payload }: PayloadAction<RecentsState['lastSearch']>) => {
      recents.lastSearch = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(deleteUserData, () => initialState);
  },
});

export const { addRecentStation, setLastSearch } = recentsSlice.actions;
