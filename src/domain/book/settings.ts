import type { AppIconName } from '@/src/constants/appIcons';

export const SORT_MODES = [
  'manual',
  'kana',
  'kanaDesc',
  'amountAsc',
  'amountDesc',
  'comment',
  'updated',
] as const;
export const FONT_WEIGHTS = ['thin', 'bold'] as const;
export const FONT_SIZES = ['s', 'm', 'l'] as const;
export const NEW_ROW_POSITIONS = ['top', 'bottom'] as const;
export const KEYPAD_SIZES = ['large', 'small'] as const;
export const HISTORY_PERIODS = ['auto', 6, 12, 24, 60, 120] as const;
export const TOTAL_MODES = [0, 1, 2, 3, 4, 5, 6, 7] as const;

export type SortMode = (typeof SORT_MODES)[number];
export type TotalMode = (typeof TOTAL_MODES)[number];

export interface Settings {
  sortMode: SortMode;
  fontWeight: (typeof FONT_WEIGHTS)[number];
  fontSize: (typeof FONT_SIZES)[number];
  newRowPosition: (typeof NEW_ROW_POSITIONS)[number];
  inlineGraph: boolean;
  signLock: boolean;
  /** Null until the user changes the list; see `presetsOf`. */
  currencyPresets: string[] | null;
  showMenuIcons: boolean;
  showDate: boolean;
  showTime: boolean;
  historyPeriodMonths: number | 'auto';
  showSourceTab: boolean;
  linkSelect: boolean;
  doubleTapToJump: boolean;
  widgetItemIds: string[];
  calcSize: (typeof KEYPAD_SIZES)[number];
  adsRemoved: boolean;
  totalMode: TotalMode;
  /** The tabs pinned as tab 1 and tab 2 of the total. */
  compareTabIds: [string | null, string | null];
  appIcon: AppIconName;
}

export const DEFAULT_SETTINGS: Settings = {
  sortMode: 'manual',
  fontWeight: 'thin',
  fontSize: 'm',
  newRowPosition: 'bottom',
  inlineGraph: false,
  signLock: false,
  currencyPresets: null,
  showMenuIcons: true,
  showDate: true,
  showTime: false,
  historyPeriodMonths: 'auto',
  showSourceTab: true,
  linkSelect: true,
  doubleTapToJump: false,
  widgetItemIds: [],
  calcSize: 'large',
  adsRemoved: false,
  totalMode: 0,
  compareTabIds: [null, null],
  appIcon: 'default',
};
