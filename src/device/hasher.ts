import { pbkdf2, randomBytes } from 'react-native-quick-crypto';
import type { Hasher } from '@/src/ports/lock';

export const deviceHasher: Hasher = {
  newSalt: () => randomBytes(16).toString('hex'),
  hash: (code, salt, rounds) =>
    new Promise((resolve, reject) =>
      pbkdf2(code, salt, rounds, 32, 'sha256', (error, key) =>
        key ? resolve(key.toString('hex')) : reject(error),
      ),
    ),
};
