import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TickRow, type Choice } from '../core';
import { Sheet } from '../layout';

interface Props<Value> extends Omit<Choice<Value>, 'value'> {
  value: Value | undefined;
  pictureOf?: (value: Value) => ReactElement;
  onClose: () => void;
}

/** Many choices as a list, which closes when one is picked. */
export function ChoiceSheet<Value>({
  title,
  values,
  value,
  labelOf,
  pictureOf,
  onChange,
  onClose,
}: Props<Value>): ReactElement {
  function pick(picked: Value): void {
    onClose();
    onChange(picked);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {values.map((each, index) => (
          <TickRow
            key={index}
            title={labelOf(each)}
            checked={each === value}
            onPress={() => pick(each)}
          >
            {pictureOf?.(each)}
          </TickRow>
        ))}
      </View>
    </Sheet>
  );
}
