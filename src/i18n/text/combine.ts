import { translated } from '../translated';

export const combine = translated(
  {
    title: 'Combine',
    hint: 'Add up any items',
    none: 'Tick items to add them up',
    picked_one: 'Sum of {{count}} item. Tap to copy.',
    picked_other: 'Sum of {{count}} items. Tap to copy.',
    clear: 'Untick all',
    empty: 'Nothing to combine yet',
    emptyHint: 'Add a few balances, then tick any of them here to see their sum.',
  },
  {
    title: '合算',
    hint: '好きな項目を足し合わせます',
    none: '合算する項目を選んでください',
    picked_one: '{{count}}件の合計（タップでコピー）',
    picked_other: '{{count}}件の合計（タップでコピー）',
    clear: '選択をすべて解除',
    empty: '合算する項目がありません',
    emptyHint: '残高を追加すると、ここで選んで合計を確認できます。',
  },
);
