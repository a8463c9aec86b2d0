import { Portal } from '@gorhom/portal';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { RADIUS, SPACE } from '@/src/constants/tokens';
import { makeStyles } from '@/src/hooks/useLook';
import { useOverlay } from '@/src/hooks/useOverlay';
import { Label } from '../core';
import { Scrim } from './Scrim';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A small window in the middle of the screen, open for as long as it is mounted. */
export function Dialog({ title, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  useOverlay(onClose);
  return (
    <Portal>
      <Scrim sticky title={title} onClose={onClose}>
        <KeyboardAvoidingView behavior="padding" style={styles.centre}>
          <View style={styles.window}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <Label role="heading" kind="heading">
                {title}
              </Label>
              {children}
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </Scrim>
    </Portal>
  );
}

const useStyles = makeStyles((colors) => ({
  centre: { flex: 1, width: '100%', maxWidth: 420, justifyContent: 'center' },
  window: {
    flexShrink: 1,
    margin: SPACE.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACE.lg, padding: 20 },
}));
