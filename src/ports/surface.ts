import type { Unsubscribe } from './system';

/** What the app needs from the surface that it is drawn on. */
export interface Surface {
  loadFonts(): Promise<void>;
  /** Called once the first screen is ready. */
  hideSplash(): void;
  /** Resolves when Skia may be imported. */
  loadSkia(): Promise<void>;
  /** Keeps the touch under way from scrolling or tapping, until the result is called. */
  claimTouch(): Unsubscribe;
  /** Takes over the Back button. The handler added last is the one called. */
  onBack(handler: () => void): Unsubscribe;
  /** Does what Back does on an app's first screen. */
  leaveApp(): void;
}
