import { changeSettings } from '@/src/domain/actions/settings';
import type { Settings } from '@/src/domain/book/settings';
import { useAction } from './useAction';
import { useSetting } from './useBook';

/** A setting, as the props of the control that changes it. */
export function useSettingField<Key extends keyof Settings>(
  key: Key,
): { value: Settings[Key]; onChange: (value: Settings[Key]) => void } {
  const act = useAction();
  return { value: useSetting(key), onChange: (value) => act(changeSettings, { [key]: value }) };
}
