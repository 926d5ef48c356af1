import { v4 } from 'uuid';

import type { Device } from './Device';

const UUID_BYTE_COUNT = 16;

export function createUuid(device: Pick<Device, 'createRandomBytes'>): string {
  return v4({ random: device.createRandomBytes(UUID_BYTE_COUNT) });
}
