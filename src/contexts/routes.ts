import type { Instant } from '@/src/domain/time';

/** The bottom bar's screens. */
export type BarRoutes = {
  Balances: undefined;
  Yearly: undefined;
  Pie: undefined;
  Log: undefined;
  Settings: undefined;
};

/** The screens that open above the bar. */
export type StackRoutes = {
  Bar: undefined;
  /** Without an item it adds one. `tabId` is the tab that was open. */
  ItemEdit: { tabId: string | null; itemId?: string };
  ItemHistory: { itemId: string };
  EntryEdit: { itemId: string; entryId: string; recordedAt: Instant };
  Combine: undefined;
  Export: undefined;
  Trash: undefined;
  Help: undefined;
  Presets: undefined;
  TabColors: undefined;
  Widgets: undefined;
  RemoveAds: undefined;
  /** With a period, it asks for proof and sets that. Without, it sets the code. */
  Passcode: { keepLoginMinutes?: number };
};

export interface RouteProps<Name extends keyof StackRoutes> {
  route: { params: StackRoutes[Name] };
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes, BarRoutes {}
  }
}
