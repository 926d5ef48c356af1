import type { ReactNode } from 'react';

import type { IconName } from '../../platform/IconName';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { RowLabel, type RowLabelProps } from './RowLabel';

interface LinkRowProps extends RowLabelProps {
  icon: IconName;
  onPress: () => void;
}

/** A row that opens another screen. */
export function LinkRow({ icon, label, description, onPress }: LinkRowProps): ReactNode {
  return (
    <ListRow onPress={onPress}>
      <Icon name={icon} size={22} colour="accent" />
      <RowLabel label={label} description={description} />
      <Icon name="chevron-right" />
    </ListRow>
  );
}
