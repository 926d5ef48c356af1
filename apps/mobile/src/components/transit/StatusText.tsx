import type { ReactNode } from 'react';

import type { StatusLabel } from '../../presentation/StatusLabel';
import { TONE_COLOURS } from '../../theme/tones';
import { Icon } from '../base/Icon';
import { Row } from '../base/Row';
import { Text } from '../base/Text';
import { useDisplayContext } from '../live/FreshnessProvider';

export function StatusText({ status }: { status: StatusLabel }): ReactNode {
  const { freshness } = useDisplayContext();
  const { foreground } = TONE_COLOURS[status.tone];
  const isLivePrediction =
    freshness === 'live' && (status.kind === 'onTime' || status.kind === 'delayed');
  return (
    <Row gap="xs" flexShrink={1}>
      {isLivePrediction && <Icon name="radio" size={15} colour={foreground} />}
      <Text variant="detail" color={foreground} flexShrink={1}>
        {status.text}
      </Text>
    </Row>
  );
}
