import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '@/src/components/common';
import { Glyph } from '@/src/components/core';
import { markItem } from '@/src/domain/actions/items';
import type { Item } from '@/src/domain/book/model';
import { useAction } from '@/src/hooks/useAction';
import { useLook } from '@/src/hooks/useLook';
import { MARK_STYLES } from './MarkButton';

export function MarkSheet({ item, onClose }: { item: Item; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useLook();
  const act = useAction();
  return (
    <ChoiceSheet
      title={t('main.markStyle')}
      values={MARK_STYLES}
      value={MARK_STYLES[item.favoriteMark - 1]}
      labelOf={({ name }) => t(`main.marks.${name}`)}
      pictureOf={({ icon }) => <Glyph filled icon={icon} color={colors.graph} />}
      onChange={(style) => act(markItem, item.id, MARK_STYLES.indexOf(style) + 1)}
      onClose={onClose}
    />
  );
}
