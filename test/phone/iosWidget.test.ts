import { runInNewContext } from 'node:vm';
import { SCHEMES } from '@/src/constants/colors';
import { iosWidget } from '@/src/device/iosWidget';

/** Runs the layout's text as the widget does: alone, with views and modifiers as globals. */
function drawn(props: object, environment: object) {
  const element = (type: string, { children, modifiers }) => [type, modifiers, children];
  const modifiers = [
    'containerBackground',
    'font',
    'foregroundStyle',
    'layoutPriority',
    'lineLimit',
    'minimumScaleFactor',
  ];
  const globals = Object.fromEntries([
    ...['_jsx', '_jsxs', '_jsxDEV'].map((name) => [name, element]),
    ...['HStack', 'Spacer', 'Text', 'VStack'].map((name) => [name, name]),
    ...modifiers.map((name) => [name, (value: unknown) => value]),
  ]);
  return JSON.stringify(runInNewContext(`(${iosWidget.layout})`, globals)(props, environment));
}

test.each([
  ['light', 'systemSmall'],
  ['dark', 'systemMedium'],
] as const)('in %s, %s shows each line in the app’s colours', (colorScheme, widgetFamily) => {
  const { surface, muted, text, danger } = SCHEMES[colorScheme];
  const lines = [
    { name: 'Wallet', figure: '¥ 500', negative: false },
    { name: 'Card', figure: '¥ −20', negative: true },
  ];
  expect(drawn({ lines }, { colorScheme, widgetFamily })).toMatch(
    new RegExp([surface, muted, 'Wallet', text, '¥ 500', 'Card', danger, '¥ −20'].join('.*')),
  );
});

test('with no items it says what to do, and before any snapshot it still draws', () => {
  expect(drawn({ lines: [], emptyText: 'Choose items' }, {})).toContain('Choose items');
  expect(drawn({}, {})).toContain('Aridaka');
});
