import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from './Chip';
import { ControlRow } from './ControlRow';

export interface Choice<Value> {
  title: string;
  values: readonly Value[];
  value: Value;
  labelOf: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** A few choices as chips. The title is for screen readers only. */
export function ChoiceChips<Value>({
  title,
  values,
  value,
  labelOf,
  onChange,
}: Choice<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={title} style={styles.chips}>
      {values.map((each) => (
        <Chip
          key={String(each)}
          role="radio"
          label={labelOf(each)}
          active={each === value}
          onPress={() => onChange(each)}
        />
      ))}
    </View>
  );
}

/** A settings row whose few choices are all in view. */
export function ChoiceRow<Value>({
  icon,
  ...choice
}: Choice<Value> & { icon: LucideIcon }): ReactElement {
  return (
    <ControlRow icon={icon} title={choice.title}>
      <ChoiceChips {...choice} />
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  chips: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
