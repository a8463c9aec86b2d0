import { translated } from '../translated';

export const shell = translated(
  {
    bar: {
      Balances: 'Balances',
      Yearly: 'Yearly',
      Pie: 'Pie chart',
      Log: 'Log',
      Settings: 'Settings',
    },
    damaged: {
      title: 'Your data could not be opened',
      hint: 'Nothing has been deleted. Check that the phone has free storage, and try again.',
    },
    newer: {
      title: 'This data comes from a newer Aridaka',
      hint: 'Nothing has been changed. Update the app to open it.',
    },
    stillUnopened: 'It still cannot be opened',
  },
  {
    bar: { Balances: '残高', Yearly: '年間', Pie: '円グラフ', Log: 'ログ', Settings: '設定' },
    damaged: {
      title: 'データを開けませんでした',
      hint: 'データは削除されていません。端末の空き容量を確認して、もう一度お試しください。',
    },
    newer: {
      title: '新しいバージョンのデータです',
      hint: 'データは変更されていません。アプリを更新すると開けます。',
    },
    stillUnopened: 'まだ開けません',
  },
);
