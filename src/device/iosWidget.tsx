import type * as Views from '@expo/ui/swift-ui';
import type * as Modifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { WidgetContent } from '@/src/ports/homeScreen';

// The widget's own runtime has these as globals. Importing them would load SwiftUI on Android.
declare const { HStack, Spacer, Text, VStack }: typeof Views;
declare const {
  containerBackground,
  font,
  foregroundStyle,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
}: typeof Modifiers;

/** Babel turns this into a text that the widget runs, so it can use nothing else of the app. */
function layout(
  { lines = [], emptyText = 'Aridaka' }: Partial<WidgetContent>,
  { colorScheme, widgetFamily }: WidgetEnvironment,
): ReactElement {
  'widget';
  const { surface, text, muted, danger } =
    colorScheme === 'dark'
      ? { surface: '#1E1E26', text: '#F0ECE4', muted: '#ABA7B5', danger: '#FF9189' }
      : { surface: '#FFFFFF', text: '#1A1A1E', muted: '#5C5C66', danger: '#B3261E' };
  const quiet = [font({ size: 13 }), foregroundStyle(muted)];

  const rows = lines.map((line, slot) => {
    const name = <Text modifiers={[...quiet, lineLimit(1)]}>{line.name}</Text>;
    const figure = (
      <Text
        modifiers={[
          font({ size: 17, weight: 'bold' }),
          foregroundStyle(line.negative ? danger : text),
          lineLimit(1),
          minimumScaleFactor(0.4),
          layoutPriority(1),
        ]}
      >
        {line.figure}
      </Text>
    );
    return widgetFamily === 'systemSmall' ? (
      <HStack key={slot} spacing={0}>
        <VStack alignment="leading" spacing={0}>
          {name}
          {figure}
        </VStack>
        <Spacer minLength={0} />
      </HStack>
    ) : (
      <HStack key={slot}>
        {name}
        <Spacer />
        {figure}
      </HStack>
    );
  });

  return (
    <VStack
      spacing={widgetFamily === 'systemSmall' ? 5 : 16}
      modifiers={[containerBackground(surface, 'widget')]}
    >
      {rows.length > 0 ? rows : <Text modifiers={quiet}>{emptyText}</Text>}
    </VStack>
  );
}

/** The name is the one in `app.config.ts`. */
export const iosWidget = createWidget('Balances', layout);
