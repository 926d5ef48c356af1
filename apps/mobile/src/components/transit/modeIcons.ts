import type { Mode } from '@departure-tracker/domain';

import type { IconName } from '../../platform/IconName';

export const MODE_ICONS: Record<Mode, IconName> = { train: 'train-front', bus: 'bus-front' };
