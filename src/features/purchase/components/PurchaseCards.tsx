import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/src/components/common';
import { Card, Glyph, Label, Logo } from '@/src/components/core';
import { RADIUS, SPACE } from '@/src/constants/tokens';
import { makeStyles } from '@/src/hooks/useLook';
import type { StoreOffer } from '@/src/ports/billing';

export function OfferCard({ offer }: { offer: StoreOffer | null }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.head}>
        <Logo size={72} />
        <Label kind="title" style={styles.centred}>
          {t('purchase.pitch')}
        </Label>
      </View>
      {offer?.kind !== 'failed' && (
        <View accessible aria-live="polite" style={styles.price}>
          {offer && <Label kind="total">{offer.price}</Label>}
          <Label kind="label" tone="accent" style={styles.centred}>
            {t(offer ? 'purchase.once' : 'purchase.loading')}
          </Label>
        </View>
      )}
      {t('purchase.gains', { returnObjects: true }).map((gain) => (
        <View key={gain} style={styles.gain}>
          <Glyph icon={Check} tone="accent" />
          <Label style={styles.words}>{gain}</Label>
        </View>
      ))}
    </Card>
  );
}

export function ThanksCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState icon={Heart} title={t('purchase.thanks')} hint={t('purchase.thanksText')} />
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  head: { alignItems: 'center', gap: SPACE.md, paddingTop: SPACE.md },
  centred: { textAlign: 'center' },
  price: {
    minHeight: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: SPACE.xs,
    padding: SPACE.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.accentSoft,
  },
  gain: { flexDirection: 'row', gap: SPACE.md },
  words: { flex: 1 },
}));
