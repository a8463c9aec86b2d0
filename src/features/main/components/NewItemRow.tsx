import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Glyph, Label, Touchable } from '@/src/components/core';
import { RADIUS, SPACE } from '@/src/constants/tokens';
import { makeStyles } from '@/src/hooks/useLook';

export function NewItemRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable testID="item-new" onPress={onPress} style={styles.row}>
      <Glyph icon={Plus} size={18} tone="accent" />
      <Label kind="strong" tone="accent">
        {t('main.newItem')}
      </Label>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginHorizontal: SPACE.lg,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
