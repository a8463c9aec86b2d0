import { translated } from '../translated';

export const amount = translated(
  {
    label: 'Amount',
    limit: 'Up to 12 digits',
    previous: 'Was {{amount}}',
    nowNegative: 'Now negative',
    nowPositive: 'Now positive',
    keypad: 'Calculator',
    key: { erase: 'Backspace', flip: 'Change sign' },
    problem: {
      blank: 'Enter an amount. For nothing, enter 0.',
      unreadable: 'This is not a number. Check its digits and separators.',
      divisionByZero: 'Cannot divide by zero',
      outOfRange: 'Too large: the limit is ±{{limit}}',
      tooLong: 'This sum is too long. Press = to shorten it as you go.',
    },
    paste: {
      word: 'Not pasted: “{{word}}” is not a digit or a currency. Write the amount in full.',
      notANumber: 'Not pasted: that is not one amount. Check its digits and separators.',
      date: 'Not pasted: that looks like a date.',
      tooLong: 'Not pasted: that is too long for an amount.',
    },
  },
  {
    label: '金額',
    limit: '12桁まで',
    previous: '前回 {{amount}}',
    nowNegative: 'マイナスになります',
    nowPositive: 'プラスになります',
    keypad: '電卓',
    key: { erase: '1文字消す', flip: '符号を反転' },
    problem: {
      blank: '金額を入力してください。残高がなければ0です。',
      unreadable: '数値として読めません。数字と区切りを確認してください。',
      divisionByZero: '0では割れません',
      outOfRange: '上限は±{{limit}}です',
      tooLong: '式が長すぎます。途中で「=」を押してください。',
    },
    paste: {
      word: '貼り付けできません。「{{word}}」は数字でも通貨でもありません。数字だけで入力してください。',
      notANumber: '貼り付けできません。1つの金額として読めません。',
      date: '貼り付けできません。日付のようです。',
      tooLong: '貼り付けできません。金額としては長すぎます。',
    },
  },
);
