import { openingDraft, pressKey } from './keypad';

function after(previous: bigint | null, keys: string, { signLock = false, sign = '.' } = {}) {
  const pressed = keys.split(' ').filter(Boolean);
  return pressed.reduce(
    (draft, key) => pressKey(draft, key, sign),
    openingDraft(previous, signLock, sign),
  ).formula;
}

test.each([
  [50_000n, '', '500'],
  [50_000n, '7', '7'],
  [50_000n, '. 5', '0.5'],
  [50_000n, '+ 2', '500+2'],
  [50_000n, '− 2', '500−2'],
  [50_000n, 'erase 7', '507'],
  [50_000n, '+ × 2', '500×2'],
  [50_000n, '× − 2', '500×−2'],
  [50_000n, '× − − 2', '500×−2'],
  [50_000n, '× − + 2', '500+2'],
  [50_000n, 'flip', '−500'],
  [50_000n, '+ 2 flip', '−502'],
  [50_000n, '÷ 8 equals', '62.50'],
  [50_000n, '÷ 0 equals', '500÷0'],
  [-5_000_000n, '− 6 2 0 00', '−62000'],
  [-500n, '+ 1', '−5+1'],
  [-500n, 'flip', '5'],
  [null, '− 3 0 0', '−300'],
  [null, '× 3', '3'],
  [null, '00 0 7', '7'],
  [null, '1 . . 0 5 .', '1.05'],
  [null, '1 2 3 4 5 6 7 erase', '123456'],
])('from %s, the keys "%s" give %s', (previous, keys, formula) => {
  expect(after(previous, keys)).toBe(formula);
});

test('sign lock opens on a plus, which a minus replaces', () => {
  expect(after(50_000n, '', { signLock: true })).toBe('500+');
  expect(after(50_000n, '−', { signLock: true })).toBe('500−');
  expect(after(-1051n, '− 1', { signLock: true })).toBe('−10.51−1');
  expect(after(null, '− 3 0 0', { signLock: true })).toBe('−300');
});

test('the old value and the keypad use the same decimal sign', () => {
  expect(after(123_456n, '0 , 5', { signLock: true, sign: ',' })).toBe('1234,56+0,5');
});
