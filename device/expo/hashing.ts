import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytesAsync } from 'expo-crypto';
import type { Hashing } from '../device';

export const hashing: Hashing = {
  randomHex: async (bytes) =>
    Array.from(await getRandomBytesAsync(bytes), (byte) => byte.toString(16).padStart(2, '0')).join(
      '',
    ),
  sha256Hex: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
