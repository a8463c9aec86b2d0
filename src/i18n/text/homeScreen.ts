import { translated } from '../translated';

export const homeScreen = translated(
  {
    title: 'Home screen',
    widgets: 'Widgets',
    widgetsHint: 'Show up to 3 items',
    howToAdd:
      'Choose up to 3 items. To add the widget, hold an empty spot on your home screen and look for Aridaka.',
    widgetEmpty: 'Choose items in Aridaka, under Settings, then Widgets.',
    lockWarning:
      'Widgets ignore the lock: anyone who sees your home screen sees their names and amounts.',
    empty: 'Nothing to show yet',
    emptyHint: 'Add a balance, then choose it here for your home screen.',
    icon: 'App icon',
    icons: { default: 'Pine', Paper: 'Paper', Night: 'Night', Sunrise: 'Sunrise' },
    closing: {
      title: 'Change the icon?',
      message: 'The app closes to change it. Open it again from the new icon.',
      confirmLabel: 'Change',
    },
    iconFailed: 'Could not change the icon',
  },
  {
    title: 'ホーム画面',
    widgets: 'ウィジェット',
    widgetsHint: '項目を3件まで表示します',
    howToAdd:
      '項目を3件まで選べます。ホーム画面の空いている場所を長押しし、Aridakaのウィジェットを追加してください。',
    widgetEmpty: 'Aridakaの「設定」の「ウィジェット」で項目を選んでください。',
    lockWarning: 'ウィジェットはロックされません。ホーム画面を見た人には名前と金額が見えます。',
    empty: '表示する項目がありません',
    emptyHint: '残高を追加すると、ホーム画面に出す項目をここで選べます。',
    icon: 'アプリのアイコン',
    icons: { default: '松葉', Paper: '和紙', Night: '夜', Sunrise: '朝焼け' },
    closing: {
      title: 'アイコンを変更しますか？',
      message: '変更するとアプリが終了します。新しいアイコンから開き直してください。',
      confirmLabel: '変更',
    },
    iconFailed: 'アイコンを変更できませんでした',
  },
);
