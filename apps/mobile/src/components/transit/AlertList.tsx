import type { Alert } from '@departure-tracker/domain';
import { type ReactNode, useState } from 'react';

import type { IconName } from '../../platform/IconName';
import { MIN_TOUCH_SIZE } from '../../theme/sizes';
import type { ColourName } from '../../theme/themes';
import { Box } from '../base/Box';
import { Card } from '../base/Card';
import { Icon } from '../base/Icon';
import { ListRow } from '../base/ListRow';
import { Text } from '../base/Text';

const SEVERITY_STYLES: Record<
  Alert['severity'],
  { rank: number; icon: IconName; colour: ColourName }
> = {
  severe: { rank: 0, icon: 'triangle-alert', colour: 'danger' },
  warning: { rank: 1, icon: 'triangle-alert', colour: 'warning' },
  info: { rank: 2, icon: 'info', colour: 'textMuted' },
};

interface DisclosureRowProps {
  severity: Alert['severity'];
  title: string;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

function DisclosureRow({ severity, title, isExpanded, onChange }: DisclosureRowProps): ReactNode {
  const { icon, colour } = SEVERITY_STYLES[severity];
  return (
    <ListRow
      aria-label={`${severity === 'info' ? 'Notice' : 'Service alert'}: ${title}`}
      aria-expanded={isExpanded}
      minHeight={MIN_TOUCH_SIZE}
      onPress={() => onChange(!isExpanded)}
    >
      <Icon name={icon} colour={colour} />
      <Text variant="label" color={colour} flex={1}>
        {title}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
    </ListRow>
  );
}

function AlertRow({ alert }: { alert: Alert }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Box>
      <DisclosureRow
        severity={alert.severity}
        title={alert.header}
        isExpanded={isExpanded}
        onChange={setIsExpanded}
      />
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
  /** More alerts than this collapse into one row. A hub can have dozens of standing notices. */
  maxRowCount: number;
}

/** Lists alerts, most severe first. */
export function AlertList({ alerts, maxRowCount }: AlertListProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const sortedAlerts = [...alerts].sort(
    (first, second) => SEVERITY_STYLES[first.severity].rank - SEVERITY_STYLES[second.severity].rank,
  );
  const [firstAlert] = sortedAlerts;
  if (!firstAlert) {
    return null;
  }
  const hasSummary = alerts.length > maxRowCount;
  const summary =
    isExpanded || firstAlert.severity === 'info'
      ? `${alerts.length} service updates`
      : `${firstAlert.header} (+${alerts.length - 1} more)`;
  return (
    <Card>
      {hasSummary && (
        <DisclosureRow
          severity={firstAlert.severity}
          title={summary}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
      {(isExpanded || !hasSummary) &&
        sortedAlerts.map((alert) => <AlertRow key={alert.id} alert={alert} />)}
    </Card>
  );
}
