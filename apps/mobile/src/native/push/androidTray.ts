import { type NotificationKind, pushDataSchema } from '@departure-tracker/domain';
import notifee, {
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
} from '@notifee/react-native';
import type { RemoteMessage } from '@react-native-firebase/messaging';
import { z } from 'zod';

import { themes } from '../../theme/themes';

/** The server uses the kind of a push as its channel id. Riders see the names in settings. */
const CHANNELS: Record<NotificationKind, Omit<AndroidChannel, 'id'>> = {
  disruption: { name: 'Delays and cancellations', importance: AndroidImportance.HIGH },
  departureReminder: { name: 'Time to leave', importance: AndroidImportance.HIGH },
  platformChange: { name: 'Platforms', importance: AndroidImportance.HIGH },
  arrivalReminder: { name: 'Watched arrivals', importance: AndroidImportance.HIGH },
  guarantee: { name: 'Service guarantee', importance: AndroidImportance.DEFAULT },
};

/**
 * Android replaces a notification that has the same id and tag. Firebase displays background
 * pushes under this id and Notifee derives its own, so each side removes the other's version.
 */
const FIREBASE_NOTIFICATION_ID = '0';

const trayDataSchema = z.object({
  // A newer server can send a kind for which this version has no channel.
  kind: pushDataSchema.shape.kind.catch('disruption'),
  // Repeats the notification's tag, which Firebase does not pass to JavaScript.
  collapseId: z.string(),
});

export function createChannels(): Promise<void> {
  return notifee.createChannels(
    Object.entries(CHANNELS).map(([id, channel]) => ({ id, sound: 'default', ...channel })),
  );
}

/** Notifee renders titles and bodies as HTML. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

export async function displayForegroundPush({
  messageId = '',
  notification,
  data,
}: RemoteMessage): Promise<void> {
  const { kind, collapseId } = trayDataSchema.parse(data);
  const { title = '', body = '' } = notification ?? {};

  await notifee.cancelDisplayedNotification(FIREBASE_NOTIFICATION_ID, collapseId);
  await notifee.displayNotification({
    id: collapseId,
    title: escapeHtml(title),
    body: escapeHtml(body),
    data: { ...data, messageId },
    android: {
      channelId: kind,
      smallIcon: 'ic_notification',
      color: themes.light.colors.accent,
      style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) },
      pressAction: { id: 'default' },
    },
  });
}

/** Removes the earlier version of a background push, if `displayForegroundPush` showed one. */
export async function removeForegroundPush({ data }: RemoteMessage): Promise<void> {
  const { collapseId } = trayDataSchema.parse(data);
  await notifee.cancelDisplayedNotification(collapseId);
}
