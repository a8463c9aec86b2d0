import type { Instant } from '@/src/domain/time';

export type Unsubscribe = () => void;

export interface Clock {
  now(): Instant;
  /** Milliseconds that the device has been awake since it started. */
  uptime(): Promise<number>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface DeviceLocale {
  /** The user's languages, most preferred first. The first also decides how numbers look. */
  languageTags: [string, ...string[]];
  /** The region's currency symbol, or an empty text. */
  currencySymbol: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

/** `inactive` is on screen but not in use: under a system prompt, or in the app switcher. */
export type AppPhase = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  onChange(listener: (phase: AppPhase) => void): Unsubscribe;
}

export type HapticCue = 'key' | 'lift' | 'success' | 'error';

export interface Haptics {
  play(cue: HapticCue): void;
}

export interface Clipboard {
  copy(text: string): Promise<void>;
}

/** Tells whether the device has a connection, at once and on each change. It asks no host. */
export type OnlineWatch = (listener: (online: boolean) => void) => Unsubscribe;
