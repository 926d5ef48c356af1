import type { Alert } from '@departure-tracker/domain';
import { type ReactNode, useState } from 'react';

import type { ColourName } from '../../theme/themes';
import { Box } from '../base/Box';
import { Button } from '../base/Button';
import { Card } from '../base/Card';
import { Icon } from '../base/Icon';
import { ListRow } from '../base/ListRow';
import { Text } from '../base/Text';

const SEVERITY_COLOURS: Record<Alert['severity'], ColourName> = {
  severe: 'danger',
  warning: 'warning',
  info: 'textMuted',
};
const SEVERITY_RANKS: Record<Alert['severity'], number> = { severe: 0, warning: 1, info: 2 };

function AlertRow({ alert }: { alert: Alert }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const isNotice = alert.severity === 'info';
  const colour = SEVERITY_COLOURS[alert.severity];
  return (
    <Box>
      <ListRow
        aria-label={`${isNotice ? 'Notice' : 'Service alert'}: ${alert.header}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Icon name={isNotice ? 'info' : 'triangle-alert'} colour={colour} />
        <Text variant="label" color={isNotice ? 'text' : colour} flex={1}>
          {alert.header}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </ListRow>
      {isExpanded && (
        <Text variant="detail" color="text" paddingHorizontal="l" paddingBottom="l" selectable>
          {alert.body}
        </Text>
      )}
    </Box>
  );
}

interface AlertListProps {
  alerts: Alert[];
  /** How many disruptions to show before "more". A hub can have dozens of standing notices. */
  previewCount: number;
}

/** Lists alerts, most severe first. */
export function AlertList({ alerts, previewCount }: AlertListProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (alerts.length === 0) {
    return null;
  }
  const sortedAlerts = [...alerts].sort(
    (first, second) => SEVERITY_RANKS[first.severity] - SEVERITY_RANKS[second.severity],
  );
  const previewAlerts = sortedAlerts
    .filter(({ severity }) => severity !== 'info')
    .slice(0, previewCount);
  const hiddenCount = alerts.length - previewAlerts.length;
  // A button that hides one alert would take as much room as the alert.
  const isCollapsible = hiddenCount > 1;
  const expandLabel = `Show ${hiddenCount} ${previewAlerts.length > 0 ? 'more' : 'notices'}`;
  return (
    <Card>
      {(isCollapsible && !isExpanded ? previewAlerts : sortedAlerts).map((alert) => (
        <AlertRow key={alert.id} alert={alert} />
      ))}
      {isCollapsible && (
        <Button
          label={isExpanded ? 'Show fewer' : expandLabel}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
