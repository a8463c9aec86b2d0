import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph, Touchable } from '@/src/components/core';
import { useLook } from '@/src/hooks/useLook';
import { useTabChipStyles } from './TabChip';

interface Props {
  selected: boolean;
  onPress: () => void;
}

export function FavoritesChip({ selected, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useLook();
  const styles = useTabChipStyles();
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={t('common.favorites')}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, selected && { backgroundColor: colors.mint }]}>
        <Glyph icon={Star} size={18} filled color={selected ? colors.onMint : colors.graph} />
      </View>
    </Touchable>
  );
}
