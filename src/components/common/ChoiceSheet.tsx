import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TickRow, type Choice } from '../core';
import { Sheet } from '../layout';

/** Many choices as a list, which closes when one is picked. */
export function ChoiceSheet<Value>({
  title,
  values,
  value,
  labelOf,
  onChange,
  onClose,
}: Choice<Value> & { onClose: () => void }): ReactElement {
  function pick(picked: Value): void {
    onClose();
    onChange(picked);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {values.map((each) => (
          <TickRow
            key={String(each)}
            title={labelOf(each)}
            checked={each === value}
            onPress={() => pick(each)}
          />
        ))}
      </View>
    </Sheet>
  );
}
