import { translated } from '../translated';

export const trash = translated(
  {
    title: 'Trash',
    hint: 'Restore deleted items',
    note: 'Swipe or tap an item to restore it. Here it counts in no total, past months included. To close an account and keep past totals, set its amount to 0 instead.',
    deletedOn: 'Deleted {{day}} {{time}}',
    restore: 'Restore',
    restored: 'Restored to {{tab}}',
    purge: 'Delete for good',
    purgeTitle: 'Delete “{{name}}” for good?',
    purgeMessage: 'Its history goes with it. This cannot be undone.',
    empty: 'The trash is empty',
    emptyHint: 'Items that you delete wait here until you restore them or delete them for good.',
  },
  {
    title: 'ゴミ箱',
    hint: '削除した項目を戻します',
    note: 'スワイプまたはタップで元に戻せます。ここにある項目は過去の月も含めて合計に入りません。解約した口座を過去の合計に残すには、削除せず金額を0にしてください。',
    deletedOn: '{{day}} {{time}}に削除',
    restore: '元に戻す',
    restored: '{{tab}}へ戻しました',
    purge: '完全に削除',
    purgeTitle: '「{{name}}」を完全に削除しますか？',
    purgeMessage: '履歴も削除されます。この操作は取り消せません。',
    empty: 'ゴミ箱は空です',
    emptyHint: '削除した項目は、戻すか完全に削除するまでここに残ります。',
  },
);
