import { use } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorScheme } from '@/src/constants/colors';
import { LookContext, type Look } from '@/src/contexts/look';

export function useLook(): Look {
  return use(LookContext);
}

/** Makes a hook for a style sheet that depends on the look. Each sheet is built once a look. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (
    colors: ColorScheme,
    look: Look,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = new WeakMap<Look, Styles>();
  function sheetFor(look: Look): Styles {
    const sheet = sheets.get(look) ?? StyleSheet.create(define(look.colors, look));
    sheets.set(look, sheet);
    return sheet;
  }
  return () => sheetFor(use(LookContext));
}
