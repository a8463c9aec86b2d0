/** Text limits count code points. */
export const LIMITS = {
  tabs: 50,
  tabName: 20,
  itemName: 40,
  comment: 200,
  symbol: 4,
  presets: 10,
  widgetItems: 3,
  formula: 200,
} as const;

/** The largest amount of one item, in cents. A total may be larger. */
export const MAX_CENTS = 99_999_999_999_999n;

export const TAB_COLOR_COUNT = 10;
export const MARK_STYLE_COUNT = 5;
