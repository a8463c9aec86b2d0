import { translated } from '../translated';

export const pie = translated(
  {
    title: 'Pie Chart',
    grouping: 'Shares',
    by: { tab: 'By tab', item: 'By item' },
    items: 'Items: {{ticked}} of {{total}}',
    others: 'Others',
    inOthers: 'In “Others”',
    negative: 'Negative, so not in the pie',
    whole: 'In the pie',
    empty: 'Nothing to share out yet',
    emptyHint: 'Add a few balances to see how your money is spread.',
    nothing: 'No positive amount',
    nothingHint: 'The pie shows amounts above zero. Choose another tab, or tick more items.',
  },
  {
    title: '円グラフ',
    grouping: '内訳',
    by: { tab: 'タブ別', item: '項目別' },
    items: '項目 {{ticked}} / {{total}}',
    others: 'その他',
    inOthers: '「その他」の内訳',
    negative: 'マイナスのためグラフ対象外',
    whole: 'グラフの合計',
    empty: '表示する残高がありません',
    emptyHint: '残高をいくつか追加すると、内訳を表示します。',
    nothing: 'プラスの残高がありません',
    nothingHint: '円グラフには0より大きい残高を表示します。タブや項目を選び直してください。',
  },
);
