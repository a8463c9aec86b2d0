import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph, TickRow } from '@/src/components/core';
import { Sheet } from '@/src/components/layout';
import { markItem } from '@/src/domain/actions/items';
import type { Item } from '@/src/domain/book/model';
import { useAction } from '@/src/hooks/useAction';
import { useLook } from '@/src/hooks/useLook';
import { MARK_STYLES } from './MarkButton';

export function MarkSheet({ item, onClose }: { item: Item; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useLook();
  const act = useAction();

  function pick(mark: number): void {
    onClose();
    void act(markItem, item.id, mark);
  }

  return (
    <Sheet title={t('main.markStyle')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('main.markStyle')}>
        {MARK_STYLES.map(({ name, icon }, index) => (
          <TickRow
            key={name}
            title={t(`main.marks.${name}`)}
            checked={item.favoriteMark === index + 1}
            onPress={() => pick(index + 1)}
          >
            <Glyph filled icon={icon} color={colors.graph} />
          </TickRow>
        ))}
      </View>
    </Sheet>
  );
}
