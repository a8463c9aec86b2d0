import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { RADIUS, SPACE, TARGET } from '@/src/constants/tokens';
import { makeStyles } from '@/src/hooks/useLook';
import { useServices } from '@/src/hooks/useServices';
import { Label, Touchable } from '../core';

const ABOVE_BAR = 72;

/** A passing message. Only its action takes taps, so it is never in the way. */
export function NoticeBar(): ReactElement | null {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { notices } = useServices();
  const notice = useStore(notices.state, (state) => state.notice);

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timeToRead = 2500 + notice.text.length * 50;
    const timer = setTimeout(notices.dismiss, timeToRead + (notice.action ? 3000 : 0));
    return () => clearTimeout(timer);
  }, [notice, notices]);

  if (!notice) return null;
  const { text, action } = notice;
  return (
    <View style={[styles.place, { bottom: bottom + ABOVE_BAR }]}>
      <View role="alert" style={styles.bar}>
        <View style={styles.words}>
          <Label kind="label" style={styles.text}>
            {text}
          </Label>
        </View>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              notices.dismiss();
              action.run();
            }}
          >
            <Label kind="label" style={styles.actionText}>
              {action.label}
            </Label>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  place: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.inverse,
    pointerEvents: 'box-none',
  },
  words: {
    flexShrink: 1,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    pointerEvents: 'none',
  },
  text: { color: colors.onInverse },
  action: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center', paddingRight: SPACE.lg },
  actionText: { color: colors.mint },
}));
