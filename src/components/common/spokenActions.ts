import type { ViewProps } from 'react-native';

type SpokenAction = [label: string, run: () => void];

/** Offers a control's gestures to a screen reader, each under its label. */
export function spokenActions(
  ...offered: (SpokenAction | false)[]
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  const actions = new Map(offered.filter((action) => action !== false));
  return {
    accessibilityActions: Array.from(actions.keys(), (label) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) => actions.get(nativeEvent.actionName)?.(),
  };
}
