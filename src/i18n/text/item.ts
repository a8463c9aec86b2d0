import { translated } from '../translated';

export const item = translated(
  {
    duplicate: 'Duplicate',
    move: 'Move to tab',
    noOtherTab: 'Add a second tab first',
    moved: 'Moved to {{tab}}',
    select: 'Select',
    leaveOut: 'Leave it out of the total',
    count: 'Count it in the total again',
    history: 'History',
    refugeTabName: 'Restored',
    trashed: 'Moved to the trash. Past totals change too; setting it to 0 instead keeps them.',
  },
  {
    duplicate: '複製',
    move: 'タブへ移動',
    noOtherTab: '先にタブをもう1つ追加してください',
    moved: '{{tab}}へ移動しました',
    select: '選択',
    leaveOut: '合計から外します',
    count: '合計に戻します',
    history: '履歴',
    refugeTabName: '復元',
    trashed: 'ゴミ箱へ移動しました。過去の合計も変わります。残すには金額を0にします。',
  },
);
