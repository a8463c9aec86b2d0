/** A 4-point grid. */
export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { field: 14, card: 20, sheet: 24, pill: 999 } as const;

/** The least size of anything that can be tapped. */
export const TARGET = 44;
/** The shape of a chip, inside its larger target. */
export const PILL = {
  minHeight: 36,
  minWidth: TARGET,
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: 6,
  paddingHorizontal: SPACE.md,
  borderRadius: RADIUS.pill,
} as const;
/** On a tablet, content stands in a column of this width. */
export const COLUMN_WIDTH = 640;

export const FONT = {
  regular: 'InstrumentSans_400Regular',
  semibold: 'InstrumentSans_600SemiBold',
  bold: 'InstrumentSans_700Bold',
  serif: 'DMSerifDisplay_400Regular',
} as const;

/** Each kind of text has a face for the "thin" setting and one for "bold". */
export const TYPE = {
  title: { size: 28, thin: FONT.serif, bold: FONT.serif },
  total: { size: 32, thin: FONT.bold, bold: FONT.bold },
  key: { size: 22, thin: FONT.semibold, bold: FONT.bold },
  heading: { size: 17, thin: FONT.bold, bold: FONT.bold },
  strong: { size: 16, thin: FONT.semibold, bold: FONT.bold },
  body: { size: 16, thin: FONT.regular, bold: FONT.bold },
  label: { size: 14, thin: FONT.semibold, bold: FONT.bold },
  caption: { size: 13, thin: FONT.regular, bold: FONT.semibold },
  micro: { size: 11, thin: FONT.semibold, bold: FONT.semibold },
} as const;

export type TextKind = keyof typeof TYPE;

export const TEXT_SCALE = { s: 0.9, m: 1, l: 1.15 } as const;
/** How far the system's text size may enlarge text. */
export const MAX_SYSTEM_SCALE = 1.6;

export const LONG_PRESS_MS = 350;
export const DOUBLE_TAP_MS = 280;

/** The PDF's A4 sheet, in points. */
export const PAPER = { width: 595, height: 842, margin: 48 } as const;
