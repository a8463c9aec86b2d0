import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { makeStyles } from '@/src/hooks/useLook';

interface Props {
  title: string;
  onClose: () => void;
  /** A tap outside does not close it, because that would lose something. */
  sticky?: boolean;
  children: ReactNode;
}

/** The dimmed ground of a sheet or dialog. */
export function Scrim({ title, onClose, sticky, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={styles.scrim}
    >
      {/* On press-in, so that the end of the gesture that opened the sheet does not close it. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPressIn={sticky ? undefined : onClose}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { position: 'absolute', inset: 0, alignItems: 'center', backgroundColor: colors.scrim },
}));
