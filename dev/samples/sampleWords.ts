export const SAMPLE_TABS = [
  'Bank',
  'Everyday',
  'Cards',
  'Investing',
  'Travel',
  'Family',
  'Business',
  'Home',
  'Points',
  'Loans',
].map((name) => ({ name }));

/** Each name with a typical balance in yen. */
export const SAMPLE_ITEMS = Object.entries({
  'Salary account': 640_000,
  Savings: 2_400_000,
  'Postal savings': 820_000,
  'Time deposit': 1_500_000,
  Wallet: 24_000,
  'Transit card': 6_000,
  'Phone pay': 13_000,
  'Cash at home': 80_000,
  'Credit card': -92_000,
  'Store card': -18_000,
  'Gift cards': 9_000,
  'Lent to a friend': 30_000,
  'Index fund': 1_900_000,
  'Pension plan': 1_100_000,
  ゆうちょ定額貯金: 500_000,
  へそくり: 45_000,
  'Holiday fund': 210_000,
}).map(([name, typical]) => ({ name, typical }));

export const SAMPLE_COMMENTS = [
  'After payday',
  'From the statement',
  'Monthly check',
  'Before the trip',
  'After the bills',
];
