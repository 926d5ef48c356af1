import type { ReactNode } from 'react';

import type { RunDisplay } from '../../presentation/RunDisplay';
import { Row } from '../base/Row';
import { Text } from '../base/Text';
import { LineBadge } from './LineBadge';

export function RunTitle({
  line,
  branch,
  title,
}: Pick<RunDisplay, 'line' | 'branch' | 'title'>): ReactNode {
  return (
    <Row gap="s" alignItems="flex-start">
      <LineBadge line={line} branch={branch} />
      <Text variant="rowTitle" flexShrink={1}>
        {title}
      </Text>
    </Row>
  );
}
