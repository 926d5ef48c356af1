import type { Journey } from '@departure-tracker/domain';
import type { ReactNode } from 'react';

import { usePunctualityQuery } from '../../queries/usePunctualityQuery';
import { Icon } from '../base/Icon';
import { Row } from '../base/Row';
import { Text } from '../base/Text';

export function PunctualityNote({ journey }: { journey: Journey }): ReactNode {
  const punctuality = usePunctualityQuery(journey).data?.punctuality;
  return (
    punctuality && (
      <Row gap="s" paddingHorizontal="xs">
        <Icon name="circle-check" size={16} />
        <Text variant="detail" flex={1}>
          On time {punctuality.onTimeCount} of the last {punctuality.runCount} runs
        </Text>
      </Row>
    )
  );
}
