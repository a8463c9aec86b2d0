import Bookmark from 'lucide-react-native/icons/bookmark';
import Diamond from 'lucide-react-native/icons/diamond';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spokenActions } from '@/src/components/common';
import { Glyph, Touchable } from '@/src/components/core';
import { LONG_PRESS_MS, TARGET } from '@/src/constants/tokens';
import type { Item } from '@/src/domain/book/model';
import { useLook } from '@/src/hooks/useLook';
import type { RowEvents } from '../hooks/useBalances';

/** `favoriteMark` counts these from 1. */
export const MARK_STYLES = [
  { name: 'star', icon: Star },
  { name: 'heart', icon: Heart },
  { name: 'flag', icon: Flag },
  { name: 'bookmark', icon: Bookmark },
  { name: 'diamond', icon: Diamond },
] as const;

export function MarkButton({ item, on }: { item: Item; on: RowEvents }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useLook();
  const mark = MARK_STYLES[item.favoriteMark - 1];
  return (
    <Touchable
      role="checkbox"
      aria-checked={mark !== undefined}
      aria-label={t('main.favorite', { name: item.name })}
      delayLongPress={LONG_PRESS_MS}
      onPress={() => on.toggleMark(item)}
      onLongPress={() => on.chooseMark(item)}
      style={styles.button}
      {...spokenActions([t('main.markStyle'), () => on.chooseMark(item)])}
    >
      <Glyph
        icon={mark?.icon ?? Star}
        size={18}
        filled={mark !== undefined}
        color={mark ? colors.graph : colors.outline}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TARGET, alignItems: 'center', justifyContent: 'center', paddingLeft: 2 },
});
