import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/src/constants/tokens';
import { makeStyles } from '@/src/hooks/useLook';
import { Label, SmallPrint } from '../core';

interface Props {
  title?: string;
  /** Small print under the card. */
  note?: string;
  children: ReactNode;
}

/** A card of rows with a line between each two, as in Settings. */
export function TitledCard({ title, note, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Label role="heading" aria-level={2} kind="heading" style={styles.words}>
          {title}
        </Label>
      )}
      <View style={styles.card}>
        {Children.map(children, (row) => row && <View style={styles.row}>{row}</View>)}
      </View>
      {note !== undefined && <SmallPrint text={note} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  group: { gap: SPACE.sm },
  words: { paddingHorizontal: SPACE.xs },
  card: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.surface },
  // The first row's line falls outside the card.
  row: { marginTop: -1, paddingBottom: 1, borderTopWidth: 1, borderTopColor: colors.line },
}));
