import { PortalProvider } from '@gorhom/portal';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OverlayContext } from '@/src/contexts/overlay';
import { NoticeBar } from './NoticeBar';
import { QuestionDialog } from './QuestionDialog';

/**
 * Draws sheets, dialogs and notices above its children. They are ordinary views rather than
 * system modals, so that the lock can cover them.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [covers, setCovers] = useState(0);
  const [cover] = useState(() => (): (() => void) => {
    setCovers((count) => count + 1);
    return () => setCovers((count) => count - 1);
  });
  return (
    <OverlayContext value={cover}>
      <PortalProvider>
        <View aria-hidden={covers > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
        <QuestionDialog />
      </PortalProvider>
      <NoticeBar />
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
