import type { Device } from '../platform/Device';
import { appLifecycle } from './appLifecycle';
import type { BuildConfig } from './BuildConfig';
import { DatePicker } from './components/DatePicker';
import { Icon } from './components/Icon';
import { ScreenRoot } from './components/ScreenRoot';
import { SwipeRow } from './components/SwipeRow';
import { TimePicker } from './components/TimePicker';
import { createAppearance } from './createAppearance';
import { createConnectivity } from './createConnectivity';
import { createLocationProvider } from './createLocationProvider';
import { createRandomBytes } from './createRandomBytes';
import { createStorage } from './createStorage';
import { VehicleMap } from './map/VehicleMap';
import { startMonitoring } from './monitoring/startMonitoring';
import { permissions } from './permissions';
import { createPushClient } from './push/createPushClient';
import { secretStore } from './secretStore';
import { systemDialogs } from './systemDialogs';

export function createDevice({ mapboxAccessToken, sentryDsn }: BuildConfig): Device {
  // First, so that a failure in any other constructor is reported.
  const monitoring = startMonitoring(sentryDsn);

  return {
    clock: { getNowMs: Date.now },
    storage: createStorage(),
    secretStore,
    createRandomBytes,
    connectivity: createConnectivity(),
    lifecycle: appLifecycle,
    appearance: createAppearance(),
    permissions,
    location: createLocationProvider(),
    push: createPushClient(appLifecycle, monitoring),
    monitoring,
    dialogs: systemDialogs,
    components: {
      Icon,
      SwipeRow,
      DatePicker,
      TimePicker,
      VehicleMap: (props) => <VehicleMap {...props} accessToken={mapboxAccessToken} />,
      ScreenRoot,
    },
  };
}
