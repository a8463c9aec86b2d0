import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { spokenActions } from '@/src/components/common';
import { Figure, Label, RoundButton } from '@/src/components/core';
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
  const strong = { color: swatch.text };
  const muted = { color: swatch.muted };

  return (
    <View style={[styles.card, { backgroundColor: swatch.fill }]}>
      <GestureDetector gesture={doubleTap}>
        <View
          accessible
          collapsable={false}
          style={styles.content}
          {...spokenActions({ [t('total.nextMode')]: total.cycle })}
        >
          <Label testID="total-label" kind="label" style={[styles.label, muted]}>
            {total.label}
          </Label>
          <Figure
            testID="total-amount"
            kind="total"
            align="left"
            text={total.figure}
            style={strong}
          />
          <View style={styles.facts}>
            {total.facts.map(({ name, figures }) => (
              <View key={name} style={styles.fact}>
                <Label kind="caption" style={muted}>
                  {name}
                </Label>
                {figures.map((figure, index) => (
                  <Label key={index} kind="label" style={strong}>
                    {index < figures.length - 1 ? `${figure}  ·` : figure}
                  </Label>
                ))}
              </View>
            ))}
          </View>
        </View>
      </GestureDetector>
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
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg },
  fact: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  buttons: { position: 'absolute', top: 0, right: SPACE.xs, flexDirection: 'row' },
});
