import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label, SmallPrint } from '@/src/components/core';
import { Page, PageBody, TitledCard } from '@/src/components/layout';
import { SPACE } from '@/src/constants/tokens';

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('help.title')}>
      <PageBody>
        {t('help.topics', { returnObjects: true }).map(({ title, points }) => (
          <TitledCard key={title} title={title}>
            {points.map(([name, text]) => (
              <View key={name} accessible style={styles.point}>
                <Label kind="label">{name}</Label>
                <Label kind="caption" tone="muted">
                  {text}
                </Label>
              </View>
            ))}
          </TitledCard>
        ))}
        <SmallPrint text={t('help.version', { version: Constants.expoConfig?.version })} />
      </PageBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  point: { gap: 2, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
