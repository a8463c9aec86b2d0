import { translated } from '../translated';

export const log = translated(
  {
    title: 'Update Log',
    added: 'Added',
    empty: 'Nothing logged yet',
    emptyHint: 'Each balance that you add or update is listed here, newest first.',
  },
  {
    title: '更新ログ',
    added: '追加',
    empty: 'ログはまだありません',
    emptyHint: '残高を追加・更新すると、新しい順にここへ並びます。',
  },
);
