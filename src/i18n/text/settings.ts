import { translated } from '../translated';

export const settings = translated(
  {
    title: 'Settings',
    entering: 'Entering amounts',
    signLock: 'Sign lock',
    signLockHint: 'An item opens as “500+”, ready for the increase or decrease',
    keypadSize: 'Keypad size',
    keypadSizes: { large: 'Large', small: 'Small' },
    presets: 'Currency presets',
    presetsHint: 'These symbols are offered when you change an item’s symbol. Keep up to 10.',
    addPreset: 'Add symbol',
    removePreset: 'Remove {{symbol}}',
  },
  {
    title: '設定',
    entering: '金額の入力',
    signLock: '符号ロック',
    signLockHint: '「500+」の形で開き、増減額をそのまま入力できます',
    keypadSize: '電卓のサイズ',
    keypadSizes: { large: '大', small: '小' },
    presets: '通貨記号のプリセット',
    presetsHint: '項目の記号を変えるときの候補です。10個まで登録できます。',
    addPreset: '記号を追加',
    removePreset: '{{symbol}}を削除',
  },
);
