import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Returns a random UUID. The bytes are passed in because Hermes has no global `crypto`. */
export const createId = () => v4({ random: getRandomValues(new Uint8Array(16)) });
