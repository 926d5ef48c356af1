import type { Alert } from '@departure-tracker/domain';
import { memo, type ReactNode, useState } from 'react';

import type { IconName } from '../../platform/IconName';
import { MIN_TOUCH_SIZE } from '../../theme/sizes';
import type { ColourName } from '../../theme/themes';
import { Box } from '../base/Box';
import { Card } from '../base/Card';
import { Icon } from '../base/Icon';
import { ListRow } from '../base/ListRow';
import { Text } from '../base/Text';

const SEVERITY_STYLES: Record<Alert['severity'], { icon: IconName; colour: ColourName }> = {
  severe: { icon: 'triangle-alert', colour: 'danger' },
  warning: { icon: 'triangle-alert', colour: 'warning' },
  info: { icon: 'info', colour: 'textMuted' },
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
  /** Most severe first, as the server orders them. */
  alerts: Alert[];
  /** More alerts than this collapse into one row. A hub can have dozens of standing notices. */
  maxRowCount: number;
}

export const AlertList = memo(function AlertList({
  alerts,
  maxRowCount,
}: AlertListProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const [firstAlert] = alerts;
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
        alerts.map((alert) => <AlertRow key={alert.id} alert={alert} />)}
    </Card>
  );
});
