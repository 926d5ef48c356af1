import { useApp } from '../app/AppContext';
import type { PermissionName, PermissionStatus } from '../platform/Device';
import { setPermission } from '../store/runtimeSlice';
import { useAppSelector } from '../store/useAppSelector';

interface Permission {
  /** False until the first check completes, so that no warning flashes at launch. */
  isMissing: boolean;
  isBlocked: boolean;
  /** Shows the system's prompt, where the system still allows one. */
  requestPermission: () => Promise<PermissionStatus>;
  /** Shows the system's prompt, or opens system settings when no prompt is allowed. */
  enablePermission: () => Promise<void>;
}

export function usePermission(name: PermissionName): Permission {
  const { device, store } = useApp();
  const status = useAppSelector((state) => state.runtime.permissions[name]);

  async function requestPermission(): Promise<PermissionStatus> {
    const newStatus = await device.permissions.requestPermission(name);
    store.dispatch(setPermission({ name, status: newStatus }));
    return newStatus;
  }

  async function enablePermission(): Promise<void> {
    // Android reports `blocked` only as the result of a request, never from a check.
    if (status === 'blocked' || (await requestPermission()) === 'blocked') {
      await device.permissions.openSystemSettings(name);
    }
  }

  return {
    isMissing: status === 'denied' || status === 'blocked',
    isBlocked: status === 'blocked',
    requestPermission,
    enablePermission,
  };
}
