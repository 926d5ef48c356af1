import { createAction } from '@reduxjs/toolkit';

/** "Delete my data". Every slice that holds the rider's data handles this action. */
export const deleteUserData = createAction<{ newInstallId: string }>('deleteUserData');
