import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Label, Tag, Touchable } from '@/src/components/core';
import { RADIUS, SPACE, TARGET } from '@/src/constants/tokens';
import { makeStyles } from '@/src/hooks/useLook';
import type { AdBanner } from '@/src/ports/billing';

/** The ad that ships: the app's own, for the purchase that removes it. */
export function AdFreeBanner({ onRemoveAds }: ComponentProps<AdBanner>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable testID="ad-banner" onPress={onRemoveAds} style={styles.banner}>
      <Tag text={t('purchase.ad')} />
      <Label kind="caption" style={styles.words}>
        {t('purchase.banner')}
      </Label>
      <Label kind="label" tone="accent">
        {t('purchase.title')}
      </Label>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderTopLeftRadius: RADIUS.field,
    borderTopRightRadius: RADIUS.field,
    backgroundColor: colors.accentSoft,
  },
  words: { flex: 1 },
}));
