import type { ReactNode } from 'react';
import { useDispatch } from 'react-redux';

import { usePermission } from '../hooks/usePermission';
import { updatePrefs } from '../store/prefsSlice';
import { useAppSelector } from '../store/useAppSelector';
import { Banner } from './base/Banner';

/** Says why pushes cannot reach this phone. Renders nothing when they can. */
export function AlertStatusBanner(): ReactNode {
  const dispatch = useDispatch();
  const permission = usePermission('notifications');
  const { notificationsOn, pushToken } = useAppSelector((state) => state.prefs);
  // A first attempt that is still in flight is not worth a banner that would flash.
  const isSyncOverdue = useAppSelector(
    ({ installation, runtime }) =>
      installation.confirmedRevision !== installation.revision &&
      (runtime.hasSyncFailed || !runtime.isOnline),
  );

  if (permission.isMissing) {
    return (
      <Banner
        tone="warning"
        icon="bell-off"
        title="Notifications are off"
        message="You won’t hear about delays or cancellations."
        actions={[permission.enableAction]}
      />
    );
  }
  if (!notificationsOn) {
    return (
      <Banner
        tone="neutral"
        icon="bell-off"
        title="Alerts are switched off in Settings"
        actions={[
          { label: 'Switch on', onPress: () => dispatch(updatePrefs({ notificationsOn: true })) },
        ]}
      />
    );
  }
  if (isSyncOverdue || pushToken === null) {
    const message = isSyncOverdue
      ? 'Your latest changes are saved on this phone, and take effect once we can connect.'
      : 'This phone hasn’t registered for notifications yet.';
    return (
      <Banner tone="warning" icon="bell-off" title="Alerts are not active yet" message={message} />
    );
  }
  return null;
}
