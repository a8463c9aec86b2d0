import ClockIcon from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph, Label, Tag } from '@/src/components/core';
import { SPACE } from '@/src/constants/tokens';
import type { Item } from '@/src/domain/book/model';
import { isOverAMonthOld, type Instant } from '@/src/domain/time';
import { useSetting } from '@/src/hooks/useBook';
import { useServices } from '@/src/hooks/useServices';
import { useTabName } from '@/src/hooks/useTabName';

interface Props {
  item: Item;
  counted: boolean;
  inFavorites: boolean;
  today: Instant;
}

/** The small print under an item's name. */
export function ItemDetails({ item, counted, inFavorites, today }: Props): ReactElement {
  const { t } = useTranslation();
  const { formats } = useServices();
  const tabName = useTabName();
  const showSource = useSetting('showSourceTab') && inFavorites;
  const showDate = useSetting('showDate');
  const showTime = useSetting('showTime');
  const when = [
    showDate && formats.nearDate(item.updatedAt, today),
    showTime && formats.time(item.updatedAt),
  ];
  const text = [showSource && tabName(item.tabId), when.filter(Boolean).join(' '), item.comment]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={styles.details}>
      {!counted && <Tag text={t('common.leftOut')} />}
      {isOverAMonthOld(item.updatedAt, today) && (
        <View role="img" aria-label={t('main.stale')}>
          <Glyph icon={ClockIcon} size={13} tone="warning" />
        </View>
      )}
      {text !== '' && (
        <Label kind="caption" tone="muted" numberOfLines={1} style={styles.text}>
          {text}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  text: { flexShrink: 1 },
});
