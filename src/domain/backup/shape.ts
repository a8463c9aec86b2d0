import { LIMITS, MARK_STYLE_COUNT, TAB_COLOR_COUNT } from '@/src/constants/limits';
import type { Cents } from '../amounts/cents';
import type { Entry, ItemFields, Tab } from '../book/model';
import * as choices from '../book/settings';
import { TEXT_RULES } from '../textRules';
import type { Instant } from '../time';
import {
  either,
  isRecord,
  listOf,
  oneOf,
  orDefault,
  readAmount,
  readFlag,
  readId,
  readInstant,
  recordOf,
  textBy,
  wholeNumber,
  type Reader,
} from './values';

/** The purchase and the icon belong to a device, and no backup carries them. */
export type PortableSettings = Omit<choices.Settings, 'adsRemoved' | 'appIcon'>;

export type BackupItem = ItemFields & { amount: Cents };

export interface BackupContent {
  exportedAt: Instant;
  tabs: Tab[];
  items: BackupItem[];
  history: Entry[];
  settings: PortableSettings;
}

const readPosition = wholeNumber(-(2 ** 40), 2 ** 40);

const readSettings: Reader<PortableSettings> = (value = {}) =>
  recordOf<PortableSettings>({
    sortMode: oneOf(choices.SORT_MODES),
    fontWeight: oneOf(choices.FONT_WEIGHTS),
    fontSize: oneOf(choices.FONT_SIZES),
    newRowPosition: oneOf(choices.NEW_ROW_POSITIONS),
    inlineGraph: readFlag,
    signLock: readFlag,
    currencyPresets: either(null, listOf(textBy(TEXT_RULES.symbol), LIMITS.presets)),
    showMenuIcons: readFlag,
    showDate: readFlag,
    showTime: readFlag,
    historyPeriodMonths: either('auto', wholeNumber(1, 600)),
    showSourceTab: readFlag,
    linkSelect: readFlag,
    doubleTapToJump: readFlag,
    widgetItemIds: listOf(readId, LIMITS.widgetItems),
    calcSize: oneOf(choices.KEYPAD_SIZES),
    totalMode: oneOf(choices.TOTAL_MODES),
    compareTabIds(pins) {
      const [first = null, second = null] = listOf(either(null, readId), 2)(pins);
      return [first, second];
    },
  })(isRecord(value) ? { ...choices.DEFAULT_SETTINGS, ...value } : value);

/** Checks each value's type and limits. */
export const readContent: Reader<BackupContent> = (value) =>
  recordOf<BackupContent>({
    exportedAt: readInstant,
    tabs: listOf(
      recordOf<Tab>({
        id: readId,
        name: textBy(TEXT_RULES.tabName),
        colorIndex: either(null, wholeNumber(0, TAB_COLOR_COUNT - 1)),
        position: readPosition,
        createdAt: readInstant,
      }),
      LIMITS.tabs,
    ),
    items: listOf(
      recordOf<BackupItem>({
        id: readId,
        tabId: readId,
        name: textBy(TEXT_RULES.itemName),
        amount: readAmount,
        currencySymbol: textBy(TEXT_RULES.symbol),
        comment: textBy(TEXT_RULES.comment),
        includeInTotal: readFlag,
        favoriteMark: wholeNumber(0, MARK_STYLE_COUNT),
        favIncludeInTotal: readFlag,
        position: readPosition,
        favoritePosition: orDefault(0, readPosition),
        updatedAt: readInstant,
        deletedAt: either(null, readInstant),
      }),
    ),
    history: listOf(
      recordOf<Entry>({
        id: readId,
        itemId: readId,
        amount: readAmount,
        comment: textBy(TEXT_RULES.comment),
        recordedAt: readInstant,
        kind: oneOf(['add', 'update']),
      }),
    ),
    settings: readSettings,
  })(value);
