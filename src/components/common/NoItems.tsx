import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/src/constants/tokens';
import { Button } from '../core';
import { PageBody } from '../layout';
import { EmptyState } from './EmptyState';

/** The body of a screen that has nothing to show until there is an item. */
export function NoItems(words: { icon: LucideIcon; title: string; hint: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PageBody>
      <EmptyState {...words}>
        <Button
          label={t('common.addBalance')}
          style={styles.button}
          onPress={() => navigation.navigate('ItemEdit', { tabId: null })}
        />
      </EmptyState>
    </PageBody>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', marginTop: SPACE.sm, paddingHorizontal: SPACE.xl },
});
