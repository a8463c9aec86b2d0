import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { Chip, LinkRow, type Choice } from '../core';
import { ChoiceSheet } from './ChoiceSheet';

type Props<Value> = Choice<Value> & { icon: LucideIcon; look: 'chip' | 'row' };

/** Shows what is chosen, and opens a sheet of the choices. */
export function ChoicePicker<Value>({ icon, look, ...choice }: Props<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const { title } = choice;
  const chosen = choice.labelOf(choice.value);
  const show = (): void => setOpen(true);
  return (
    <>
      {look === 'chip' ? (
        <Chip icon={icon} label={chosen} aria-label={`${title}: ${chosen}`} onPress={show} />
      ) : (
        <LinkRow icon={icon} title={title} hint={chosen} onPress={show} />
      )}
      {open && <ChoiceSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}
