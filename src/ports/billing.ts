import type { ComponentType } from 'react';

export interface StoreFailure {
  kind: 'failed';
  trouble: 'unreachable' | 'notOnSale' | 'notAllowed' | 'unverified' | 'other';
  /** The store's own words, where it has any that are meant for users. */
  message?: string;
}

export type StoreOffer = { kind: 'onSale'; price: string } | StoreFailure;

export type StoreAnswer =
  /** A receipt is given while the purchase may still need acknowledging. */
  | { kind: 'owned'; receipt: string | null }
  /** The store is sure that the product was never bought, or was refunded. */
  | { kind: 'unowned' }
  /** The store shows no purchase, but the user may only be signed out. */
  | { kind: 'unknown' }
  | { kind: 'pending' }
  | { kind: 'cancelled' }
  | StoreFailure;

/** The store's side of the one product, which removes the ads. */
export interface Billing {
  getProduct(): Promise<StoreOffer>;
  purchase(): Promise<StoreAnswer>;
  /** Unlike `check`, it may ask the user to sign in. */
  restore(): Promise<StoreAnswer>;
  check(): Promise<StoreAnswer>;
  /** Tells the store that the product was delivered. Play refunds a purchase without this. */
  acknowledge(receipt: string): Promise<void>;
  /** Reports an approval or a refund that happens while the app is open. */
  onUpdate(listener: () => void): void;
}

/** Draws an ad at its own height, or nothing if it has none. */
export type AdBanner = ComponentType<{ onRemoveAds: () => void }>;
