import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

export function createRecordId(): string {
  return v4({ random: getRandomBytes(UUID_BYTE_COUNT) });
}

/** Returns a random unsigned 32-bit integer. */
export function createSeed(): number {
  return new DataView(getRandomBytes(4).buffer).getUint32(0);
}
