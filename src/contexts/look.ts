import { createContext } from 'react';
import { SCHEMES, type ColorScheme } from '@/src/constants/colors';
import type { Settings } from '@/src/domain/book/settings';

/** The system's light or dark, with the user's font settings. */
export interface Look extends Pick<Settings, 'fontSize' | 'fontWeight'> {
  colors: ColorScheme;
}

export const LookContext = createContext<Look>({
  colors: SCHEMES.light,
  fontSize: 'm',
  fontWeight: 'thin',
});
