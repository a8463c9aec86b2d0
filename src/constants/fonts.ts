import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { InstrumentSans_400Regular } from '@expo-google-fonts/instrument-sans/400Regular';
import { InstrumentSans_600SemiBold } from '@expo-google-fonts/instrument-sans/600SemiBold';
import { InstrumentSans_700Bold } from '@expo-google-fonts/instrument-sans/700Bold';
import { FONT } from './tokens';

export const FONT_FILES = {
  [FONT.regular]: InstrumentSans_400Regular,
  [FONT.semibold]: InstrumentSans_600SemiBold,
  [FONT.bold]: InstrumentSans_700Bold,
  [FONT.serif]: DMSerifDisplay_400Regular,
};
