import { translated } from '../translated';

export const purchase = translated(
  {
    title: 'Remove ads',
    rowHint: 'Pay once, or restore a purchase',
    supporter: 'Supporter',
    supporterHint: 'The ads are removed. Thank you.',
    ad: 'Ad',
    banner: 'Aridaka without this banner',
    pitch: 'Only your balances',
    gains: [
      'No banner, and more room for your list',
      'One payment, with no subscription',
      'Comes with you to a new phone on the same store account',
    ],
    thanks: 'Thank you, Supporter',
    thanksText:
      'The ads are gone for good. On a new phone, sign in to the same store account and tap Restore purchase.',
    once: 'paid once',
    loading: 'Asking the store for the price…',
    buy: 'Buy',
    restore: 'Restore purchase',
    busy: { purchase: 'Waiting for the store…', restore: 'Checking with the store…' },
    outcome: {
      owned: 'The store has confirmed your purchase.',
      pending:
        'Your payment is pending. The ads go once it is approved, even if you close the app.',
      cancelled: 'Cancelled. You have not been charged.',
      unowned: 'Nothing to restore: this store account has no purchase.',
      unknown:
        'Nothing to restore. Check that you are signed in to the account that you bought with.',
      unsaved:
        'Your payment went through, but could not be saved on this phone. The app tries again each time it opens. You will not pay twice.',
    },
    trouble: {
      unreachable: 'The store cannot be reached. Check your connection and try again.',
      notOnSale: 'This is not on sale in your store at the moment.',
      notAllowed:
        'The store would not take a payment. Check your store account, its payment method and any purchase restrictions.',
      unverified: 'The store’s receipt could not be verified. Try Restore purchase.',
      other: 'The store could not complete this.',
    },
  },
  {
    title: '広告を削除',
    rowHint: '買い切りで購入、または購入を復元',
    supporter: 'サポーター',
    supporterHint: '広告は削除済みです。ありがとうございます。',
    ad: '広告',
    banner: 'このバナーのないAridakaへ',
    pitch: '残高だけの画面に',
    gains: [
      'バナーが消えて、リストが広くなります',
      'お支払いは1回だけ。定期購入ではありません',
      '同じストアアカウントなら機種変更後も有効です',
    ],
    thanks: 'ご支援ありがとうございます',
    thanksText:
      '広告はもう表示されません。機種変更の際は、同じストアアカウントで「購入を復元」をタップしてください。',
    once: '買い切り',
    loading: '価格をストアに確認しています…',
    buy: '購入',
    restore: '購入を復元',
    busy: { purchase: 'ストアの応答を待っています…', restore: 'ストアに確認しています…' },
    outcome: {
      owned: 'ストアで購入を確認しました。',
      pending: 'お支払いは保留中です。アプリを閉じていても、承認されると広告が消えます。',
      cancelled: 'キャンセルしました。料金はかかっていません。',
      unowned: 'このストアアカウントには、復元できる購入がありません。',
      unknown:
        '復元できる購入がありません。購入時のアカウントでサインインしているか確認してください。',
      unsaved:
        'お支払いは完了しましたが、端末に保存できませんでした。アプリを開くたびに再試行します。二重に請求されることはありません。',
    },
    trouble: {
      unreachable: 'ストアに接続できません。通信状況を確認して、もう一度お試しください。',
      notOnSale: '現在、お使いのストアでは販売されていません。',
      notAllowed:
        'ストアでお支払いができません。アカウント、お支払い方法、購入の制限を確認してください。',
      unverified: 'ストアのレシートを検証できませんでした。「購入を復元」をお試しください。',
      other: 'ストアで処理を完了できませんでした。',
    },
  },
);
