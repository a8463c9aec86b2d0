/** The device's secure store, which holds one text. */
export interface Vault {
  read(): Promise<string | null>;
  /** Null erases it. */
  write(text: string | null): Promise<void>;
}

export interface Hasher {
  newSalt(): string;
  /** 32 bytes of PBKDF2-SHA256 in hex, worked out off the JavaScript thread. */
  hash(code: string, salt: string, rounds: number): Promise<string>;
}

export type BiometricAnswer = 'passed' | 'failed' | 'cancelled' | 'lockedOut' | 'unavailable';

/** A face or a finger. The device's own PIN never stands in. */
export interface Biometrics {
  /** False if there is no sensor, nothing is enrolled, or the user has denied the app. */
  isAvailable(): Promise<boolean>;
  authenticate(words: { prompt: string; cancel: string }): Promise<BiometricAnswer>;
  /** Opens the system's settings, where biometrics are enabled. */
  openSettings(): Promise<void>;
}

/** Hides the app's content in the app switcher, or shows it again. */
export type SwitcherCover = (on: boolean) => Promise<void>;
