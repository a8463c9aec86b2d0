import { translated } from '../translated';

export const help = translated(
  {
    title: 'Help',
    version: 'Aridaka, version {{version}}',
    topics: [
      {
        title: 'Gestures',
        points: [
          [
            'Tap an item',
            'Overwrite its amount. “Save and next” goes on through the tab, and “As of” dates the balance in the past.',
          ],
          [
            'Swipe an item',
            'Duplicate it, move it to a tab, open its history or delete it. “Select” leaves it out of the total, or counts it again.',
          ],
          ['Hold and drag', 'Reorder items or tabs.'],
          [
            'Tap a mark',
            'Add the item to favourites, or take it out. Hold the mark to change its style.',
          ],
          ['Double-tap a tab', 'Rename, recolour, duplicate or delete it.'],
          [
            'Hold a history entry',
            'See the difference from the entry before. Tap it to change its date, time or amount.',
          ],
        ],
      },
      {
        title: 'The eight totals',
        points: [
          [
            'Double-tap the total',
            'It shows the next of eight totals. Its arrow lists them all, and chooses tab 1 and tab 2. You need two tabs or more.',
          ],
          [
            'Two tabs',
            'Tab 1, tab 2, tab 1 + tab 2, and tab 1 − tab 2. Tab 1 is the open tab unless you choose one.',
          ],
          ['All tabs', 'Counted, left out, counted + left out, and counted − left out.'],
          [
            'Mixed symbols',
            'No currency is converted. A total over several symbols is the bare sum, with a subtotal for each.',
          ],
        ],
      },
      {
        title: 'Month ends',
        points: [
          [
            'How a month is counted',
            'Each item counts with its last entry up to midnight on the month’s last day. A month without an entry keeps the balance before it.',
          ],
          [
            'Closing an account',
            'Deleting an item, or leaving it out, changes past totals too. Set its amount to 0 to keep them.',
          ],
        ],
      },
      {
        title: 'Recovery and backup',
        points: [
          [
            'A forgotten passcode',
            'Tap “Forgot passcode?” and pass the face or fingerprint check. Without biometrics nothing can reset it, and reinstalling loses the data.',
          ],
          [
            'Your data is only on this phone',
            'Make a backup in Settings now and then, and keep the file elsewhere. The passcode does not protect that file.',
          ],
          [
            'A new phone',
            'Restore the backup file in Settings. If you removed the ads, tap “Restore purchase” too.',
          ],
        ],
      },
    ],
  },
  {
    title: 'ヘルプ',
    version: 'Aridaka バージョン {{version}}',
    topics: [
      {
        title: '操作',
        points: [
          [
            '項目をタップ',
            '金額を上書きします。「保存して次へ」でタブ内を順に更新でき、日付を選べば過去の残高も記録できます。',
          ],
          [
            '項目をスワイプ',
            '複製、タブへ移動、履歴、削除ができます。「選択」で合計に含めるかどうかを切り替えます。',
          ],
          ['長押ししてドラッグ', '項目やタブを並べ替えます。'],
          ['マークをタップ', 'お気に入りに追加・解除します。長押しでマークの種類を変えられます。'],
          ['タブをダブルタップ', '名前や色の変更、複製、削除ができます。'],
          ['履歴を長押し', '前回との差額を表示します。タップすると日付、時刻、金額を直せます。'],
        ],
      },
      {
        title: '8種類の合計',
        points: [
          [
            '合計をダブルタップ',
            '次の合計に切り替わります。矢印から一覧を開くと、タブ1とタブ2も選べます。タブが2つ以上必要です。',
          ],
          [
            '2つのタブ',
            'タブ1、タブ2、タブ1 + タブ2、タブ1 − タブ2。指定しなければ、開いているタブがタブ1です。',
          ],
          ['すべてのタブ', '合計、合計外、合計 + 合計外、合計 − 合計外。'],
          [
            '通貨混在',
            '通貨の換算はしません。記号が混ざるときは単純な合計と、記号ごとの小計を表示します。',
          ],
        ],
      },
      {
        title: '月末の合計',
        points: [
          [
            '数え方',
            '各項目について、月末の24時までの最後の履歴を合計します。履歴のない月は前の残高を引き継ぎます。',
          ],
          [
            '口座を解約したら',
            '項目を削除したり合計から外したりすると、過去の合計も変わります。残すには金額を0にしてください。',
          ],
        ],
      },
      {
        title: '再設定とバックアップ',
        points: [
          [
            'パスコードを忘れたら',
            '「パスコードを忘れた場合」から顔または指紋で認証します。生体認証がなければ再設定できず、再インストールするとデータは消えます。',
          ],
          [
            'データはこの端末だけにあります',
            'ときどき設定からバックアップを作り、端末の外に保管してください。そのファイルはパスコードでは保護されません。',
          ],
          [
            '機種変更',
            '設定からバックアップを復元します。広告を削除済みの場合は「購入を復元」もタップしてください。',
          ],
        ],
      },
    ],
  },
);
