import { translated } from '../translated';

export const lock = translated(
  {
    enter: 'Enter your passcode',
    enterCurrent: 'Enter your current passcode',
    passcode: 'Passcode',
    digits: 'Digits entered: {{typed}}',
    useBiometrics: 'Use biometrics',
    forgot: 'Forgot passcode?',
    blocked: 'Too many wrong tries. Try again in {{seconds}} s.',
    prompt: { login: 'Unlock Aridaka', change: 'Confirm that it is you' },
    answer: {
      wrong: 'Wrong passcode',
      failed: 'Your face or finger was not recognised. Try again.',
      cancelled: 'The biometric check was cancelled.',
      lockedOut:
        'Biometrics are locked out after too many tries. Lock and unlock your phone with its own code, then try again.',
      unavailable: 'Biometrics are not available.',
      unchecked: 'That could not be checked. Try again.',
    },
    noReset:
      'Without biometrics, nothing can reset a forgotten passcode. Reinstalling loses the data; a backup file can then be restored.',
    howToEnable:
      'To enable biometrics, set up a face or fingerprint in system settings, and allow Aridaka to use it.',
    openSettings: 'Open system settings',
    newCode: 'Enter a new passcode',
    newCodeHint: '4 to 8 digits',
    newCodeOrBlank: '4 to 8 digits, or leave it blank to turn the lock off',
    repeat: 'Enter it once more',
    mismatch: 'The two did not match. Start again.',
    next: 'Next',
    clear: 'Turn the lock off',
    resetByBiometrics:
      'If you forget it, any face or finger enrolled on this phone can reset it. A backup is wise too.',
    resetByNothing:
      'This phone has no biometrics to reset it with, so nothing can if you forget it. A backup is wise.',
    oldCodeHolds: 'Your passcode has not changed.',
    stored: 'Passcode set',
    cleared: 'The lock is off',
    title: 'Lock',
    set: 'Set a passcode',
    setHint: 'Ask for a code when the app opens',
    change: 'Change or clear the passcode',
    biometricLogin: 'Biometric login',
    biometricLoginHint: 'Unlock with your face or finger',
    keepLogin: 'Keep login',
    keepLoginHint: 'For this long after you unlock, the app opens without asking again.',
    notKept: 'Off',
    minutes: '{{minutes}} min',
    trouble: {
      unreadable: {
        title: 'The lock is off for now',
        message:
          'The phone’s secure storage could not be read, so no passcode was asked for. A passcode that you set returns once it can be read again.',
      },
      vanished: {
        title: 'Your passcode is gone',
        message:
          'The phone’s secure storage no longer holds it, so the app is not locked. Set a new one in Settings.',
      },
    },
  },
  {
    enter: 'パスコードを入力',
    enterCurrent: '現在のパスコードを入力',
    passcode: 'パスコード',
    digits: '{{typed}}桁入力済み',
    useBiometrics: '生体認証を使う',
    forgot: 'パスコードを忘れた場合',
    blocked: '続けて間違えたため、あと{{seconds}}秒入力できません。',
    prompt: { login: 'Aridakaのロックを解除', change: '本人確認' },
    answer: {
      wrong: 'パスコードが違います',
      failed: '顔または指紋を認識できませんでした。もう一度お試しください。',
      cancelled: '生体認証をキャンセルしました。',
      lockedOut:
        '失敗が続いたため生体認証が止まっています。端末をロックし、端末のコードで解除してからお試しください。',
      unavailable: '生体認証を利用できません。',
      unchecked: '確認できませんでした。もう一度お試しください。',
    },
    noReset:
      '生体認証がないと、忘れたパスコードは再設定できません。再インストールするとデータは消えますが、バックアップファイルから復元できます。',
    howToEnable:
      '生体認証を使うには、端末の設定で顔または指紋を登録し、Aridakaに利用を許可してください。',
    openSettings: '端末の設定を開く',
    newCode: '新しいパスコードを入力',
    newCodeHint: '4〜8桁の数字',
    newCodeOrBlank: '4〜8桁の数字。空欄のままならロックをやめます',
    repeat: 'もう一度入力',
    mismatch: '一致しませんでした。最初から入力してください。',
    next: '次へ',
    clear: 'ロックをやめる',
    resetByBiometrics:
      '忘れたときは、この端末に登録されたどの顔・指紋でも再設定できます。バックアップもおすすめします。',
    resetByNothing:
      'この端末では生体認証を使えないため、忘れると再設定できません。バックアップをおすすめします。',
    oldCodeHolds: 'パスコードは変更されていません。',
    stored: 'パスコードを設定しました',
    cleared: 'ロックをやめました',
    title: 'ロック',
    set: 'パスコードを設定',
    setHint: 'アプリを開くときに入力を求めます',
    change: 'パスコードの変更・解除',
    biometricLogin: '生体認証でログイン',
    biometricLoginHint: '顔または指紋でロックを解除します',
    keepLogin: 'ログインの保持',
    keepLoginHint: 'ロックを解除してからこの時間は、入力なしで開けます。',
    notKept: 'なし',
    minutes: '{{minutes}}分',
    trouble: {
      unreadable: {
        title: '一時的にロックなしで開きました',
        message:
          '端末の安全な保管領域を読み取れなかったため、パスコードを確認していません。読み取れるようになると、設定済みのロックは元に戻ります。',
      },
      vanished: {
        title: 'パスコードが見つかりません',
        message:
          '端末の安全な保管領域から消えているため、ロックされていません。設定からもう一度登録してください。',
      },
    },
  },
);
