import {
  type CalendarDate,
  formatClockTime,
  getLocalDate,
  type NotificationKind,
  type NotificationLog,
} from '@departure-tracker/domain';
import { memo, type ReactNode } from 'react';

import { useApp } from '../../app/AppContext';
import { Box } from '../../components/base/Box';
import { Button } from '../../components/base/Button';
import { Icon } from '../../components/base/Icon';
import { Row } from '../../components/base/Row';
import { Text } from '../../components/base/Text';
import { useNetwork } from '../../network/NetworkContext';
import type { IconName } from '../../platform/IconName';
import { formatDate } from '../../presentation/formatDate';
import { type Tone, TONE_COLOURS } from '../../theme/tones';

const KIND_STYLES: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  disruption: { icon: 'triangle-alert', tone: 'warning' },
  guarantee: { icon: 'receipt', tone: 'success' },
  departureReminder: { icon: 'clock', tone: 'accent' },
  platformChange: { icon: 'train-front', tone: 'accent' },
  arrivalReminder: { icon: 'bell-ring', tone: 'accent' },
};

interface NotificationRowProps {
  notification: NotificationLog;
  today: CalendarDate;
}

function Claim({ notification, today }: NotificationRowProps): ReactNode {
  const { dialogs, monitoring } = useApp().device;
  const { claimUrl, claimDeadline } = notification;
  if (claimDeadline !== null && claimDeadline < today) {
    return <Text variant="detail">The claim period has ended.</Text>;
  }
  return (
    <Row justifyContent="space-between" flexWrap="wrap" gap="s">
      {claimDeadline !== null && (
        <Text variant="label" flexShrink={1}>
          Deadline: {formatDate(claimDeadline, today)}
        </Text>
      )}
      {claimUrl !== null && (
        <Button
          variant="tonal"
          role="link"
          icon="external-link"
          label="Claim"
          onPress={() => void dialogs.openUrl(claimUrl).catch(monitoring.captureError)}
        />
      )}
    </Row>
  );
}

export const NotificationRow = memo(function NotificationRow({
  notification,
  today,
}: NotificationRowProps): ReactNode {
  const { timeZone } = useNetwork().region;
  const { kind, title, body, sentAt } = notification;
  const { icon, tone } = KIND_STYLES[kind];
  return (
    <Box padding="l" gap="s">
      <Row accessible gap="m" alignItems="flex-start">
        <Box padding="s" borderRadius="m" backgroundColor={TONE_COLOURS[tone].background}>
          <Icon name={icon} colour={TONE_COLOURS[tone].foreground} />
        </Box>
        <Box flex={1} gap="xxs">
          <Text variant="heading">{title}</Text>
          <Text variant="detail" color="text">
            {body}
          </Text>
          <Text variant="caption">
            {formatDate(getLocalDate(sentAt, timeZone), today)} at{' '}
            {formatClockTime(sentAt, timeZone)}
          </Text>
        </Box>
      </Row>
      {kind === 'guarantee' && <Claim notification={notification} today={today} />}
    </Box>
  );
});
