import type { ReactNode } from 'react';

import { useIsRowStacked } from '../../hooks/useIsRowStacked';
import { describeRun, type RunDisplay } from '../../presentation/RunDisplay';
import { isServiceRemoved } from '../../presentation/StatusLabel';
import { Box } from '../base/Box';
import { ListRow } from '../base/ListRow';
import { Row } from '../base/Row';
import { Text } from '../base/Text';
import type { TouchableProps } from '../base/Touchable';
import { PlatformBadge } from './PlatformBadge';
import { RunTitle } from './RunTitle';
import { StatusChip } from './StatusChip';
import { StatusText } from './StatusText';
import { TimeColumn } from './TimeColumn';

interface RunRowProps extends Omit<TouchableProps, 'children'> {
  runDisplay: RunDisplay;
  hasStatusChip?: boolean;
}

/** Time, destination, status and platform. */
export function RunRow({ runDisplay, hasStatusChip, ...props }: RunRowProps): ReactNode {
  const isStacked = useIsRowStacked();
  const { time, scheduledTime, line, branch, title, status, detail, platform } = runDisplay;

  const timeColumn = (
    <TimeColumn
      time={time}
      scheduledTime={scheduledTime}
      colour={status.kind === 'delayed' ? 'warning' : 'text'}
      isRemoved={isServiceRemoved(status)}
    />
  );
  const platformBadge = platform && (
    <PlatformBadge display={platform} isRemoved={isServiceRemoved(status)} />
  );
  const description = (
    <Box flexGrow={1} flexShrink={1} gap="xs" paddingVertical="xxs">
      <RunTitle line={line} branch={branch} title={title} />
      <Row flexWrap="wrap" columnGap="m" rowGap="xxs">
        {hasStatusChip ? <StatusChip status={status} /> : <StatusText status={status} />}
        {detail !== '' && (
          <Text variant="detail" color="text" flexShrink={1}>
            {detail}
          </Text>
        )}
      </Row>
    </Box>
  );

  return (
    <ListRow aria-label={describeRun(runDisplay)} {...props}>
      {isStacked ? (
        <Box flex={1} gap="xs">
          <Row justifyContent="space-between" flexWrap="wrap">
            {timeColumn}
            {platformBadge}
          </Row>
          {description}
        </Box>
      ) : (
        <>
          {timeColumn}
          {description}
          {platformBadge}
        </>
      )}
    </ListRow>
  );
}
