import { captureException, init, setTag } from '@sentry/react-native';

import type { Monitoring } from '../../platform/Device';
import { redactEvent } from './redactEvent';

/** Without `dsn` Sentry stays uninitialised, and its functions send nothing. */
export function startMonitoring(dsn: string | undefined): Monitoring {
  if (dsn !== undefined) {
    init({
      dsn,
      sendDefaultPii: false,
      enableAutoSessionTracking: false,
      // Request URLs hold coordinates and map tile numbers. Native crash reports bypass
      // `beforeSend`, so breadcrumbs are never recorded.
      maxBreadcrumbs: 0,
      enableNetworkBreadcrumbs: false,
      beforeSend: redactEvent,
    });
  }

  return {
    setInstallId: (installId) => setTag('installId', installId),
    captureError: (error) => captureException(error),
  };
}
