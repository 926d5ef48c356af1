import { useApp } from '../app/AppContext';
import type { PermissionName } from '../platform/Device';
import { setPermission } from '../store/runtimeSlice';
import { useAppSelector } from '../store/useAppSelector';

interface Permission {
  /** False until the first check completes, so that no warning flashes at launch. */
  isMissing: boolean;
  /** Shows the system's prompt, where the system still allows one. Never rejects. */
  requestPermission: () => Promise<void>;
  /** The button that shows the prompt, or that opens system settings once no prompt is allowed. */
  enableAction: { label: string; onPress: () => void };
}

export function usePermission(name: PermissionName): Permission {
  const { device, store } = useApp();
  const { permissions, monitoring } = device;
  const status = useAppSelector((state) => state.runtime.permissions[name]);

  async function requestPermission(): Promise<void> {
    try {
      store.dispatch(setPermission({ name, status: await permissions.requestPermission(name) }));
    } catch (error) {
      monitoring.captureError(error);
    }
  }

  function openSystemSettings(): void {
    permissions.openSystemSettings(name).catch(monitoring.captureError);
  }

  return {
    isMissing: status === 'denied' || status === 'blocked',
    requestPermission,
    enableAction:
      status === 'blocked'
        ? { label: 'Open settings', onPress: openSystemSettings }
        : { label: `Turn on ${name}`, onPress: () => void requestPermission() },
  };
}
