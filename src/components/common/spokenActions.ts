import type { ViewProps } from 'react-native';

/** Offers a control's gestures to a screen reader, each under its label. */
export function spokenActions(
  actions: Record<string, () => void>,
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: Object.keys(actions).map((label) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) => actions[nativeEvent.actionName]?.(),
  };
}
