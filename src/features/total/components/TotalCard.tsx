import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { spokenActions, SumBlock } from '@/src/components/common';
import { Label, RoundButton } from '@/src/components/core';
import { RADIUS, SPACE, TARGET } from '@/src/constants/tokens';
import { useDoubleTap } from '@/src/hooks/useDoubleTap';
import { useSwatch } from '@/src/hooks/useSwatch';
import { useTotal } from '../hooks/useTotal';
import { TotalModeSheet } from './TotalModeSheet';

export function TotalCard({ openTabId }: { openTabId: string | null }): ReactElement {
  const { t } = useTranslation();
  const total = useTotal(openTabId);
  const swatch = useSwatch(total.colorIndex);
  const doubleTap = useDoubleTap(total.cycle);
  const [choosing, setChoosing] = useState(false);
  // Many subtotals on a small phone would otherwise leave the list no room.
  const maxHeight = useWindowDimensions().height / 3;

  return (
    <View testID="total-card" style={[styles.card, { backgroundColor: swatch.fill }]}>
      <ScrollView tabIndex={0} alwaysBounceVertical={false} style={{ maxHeight }}>
        <GestureDetector gesture={doubleTap} touchAction="pan-y">
          <View
            accessible
            collapsable={false}
            style={styles.content}
            {...spokenActions([t('total.nextMode'), total.cycle])}
          >
            <Label
              testID="total-label"
              kind="label"
              style={[styles.label, { color: swatch.muted }]}
            >
              {total.label}
            </Label>
            <SumBlock
              testID="total-amount"
              sum={total.sum}
              facts={total.facts}
              swatch={swatch}
              write={total.write}
            />
          </View>
        </GestureDetector>
      </ScrollView>
      <View style={styles.buttons}>
        <RoundButton
          look="bare"
          color={swatch.muted}
          icon={total.hidden ? EyeOff : Eye}
          label={t(total.hidden ? 'total.show' : 'total.hide')}
          onPress={total.toggleHidden}
        />
        <RoundButton
          look="bare"
          color={swatch.muted}
          icon={ChevronDown}
          label={t('total.choose')}
          onPress={() => setChoosing(total.mayChangeMode())}
        />
      </View>
      {choosing && <TotalModeSheet openTabId={openTabId} onClose={() => setChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACE.lg, marginTop: SPACE.xs, borderRadius: RADIUS.card },
  content: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  label: { marginRight: 2 * TARGET - SPACE.md },
  buttons: { position: 'absolute', top: 0, right: SPACE.xs, flexDirection: 'row' },
});
