import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '@/src/constants/tokens';
import { makeStyles } from '@/src/hooks/useLook';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...rest} />;
}

interface SliceProps extends ViewProps {
  first: boolean;
  last: boolean;
}

/** One row of a virtualised list. Together the rows look like one card. */
export function CardSlice({ first, last, style, ...rest }: SliceProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.slice, first ? styles.first : styles.ruled, last && styles.last, style]}
      {...rest}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  slice: { marginHorizontal: SPACE.lg, overflow: 'hidden', backgroundColor: colors.surface },
  ruled: { borderTopWidth: 1, borderTopColor: colors.line },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
