import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { SCHEMES } from '@/src/constants/colors';
import { LookContext } from '@/src/contexts/look';
import { useSetting } from '@/src/hooks/useBook';

export function LookProvider({ children }: { children: ReactNode }): ReactElement {
  const colors = SCHEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const fontSize = useSetting('fontSize');
  const fontWeight = useSetting('fontWeight');
  const look = useMemo(() => ({ colors, fontSize, fontWeight }), [colors, fontSize, fontWeight]);
  return (
    <LookContext value={look}>
      <View role="main" style={{ flex: 1, backgroundColor: colors.background }}>
        {children}
      </View>
    </LookContext>
  );
}
