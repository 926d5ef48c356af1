import { type NotificationLog, notificationsResponseSchema } from '@departure-tracker/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApp } from '../app/AppContext';
import { useAppSelector } from '../store/useAppSelector';
import { useScreenQuery } from './useScreenQuery';

export function useNotificationsQuery(): UseQueryResult<NotificationLog[]> {
  const { apiClient, device } = useApp();
  const { installId, confirmedRevision } = useAppSelector((state) => state.installation);
  const isRegistered = confirmedRevision !== null;

  async function fetchNotifications(): Promise<NotificationLog[]> {
    if (!isRegistered) {
      return [];
    }
    const { notifications } = await apiClient.fetchData(notificationsResponseSchema, {
      path: ['installations', installId, 'notifications'],
      installSecret: await device.secretStore.findSecret(installId),
    });
    return notifications;
  }

  return useScreenQuery({
    queryKey: ['notifications', installId, isRegistered],
    queryFn: fetchNotifications,
    meta: { isPersisted: true },
  });
}
