import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Figure, Label, Split } from '@/src/components/core';
import { RADIUS, SPACE } from '@/src/constants/tokens';
import { makeStyles } from '@/src/hooks/useLook';
import type { WidgetContent } from '@/src/ports/homeScreen';

export function WidgetPreview({ lines, emptyText }: WidgetContent): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.wallpaper}>
      <Card testID="widget-preview" style={styles.widget}>
        {lines.map(({ name, figure, negative }, slot) => (
          <Split key={slot} end={<Figure tone={negative ? 'danger' : 'text'} text={figure} />}>
            <Label kind="caption" tone="muted" numberOfLines={1}>
              {name}
            </Label>
          </Split>
        ))}
        {lines.length === 0 && (
          <Label kind="caption" tone="muted">
            {emptyText}
          </Label>
        )}
      </Card>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  wallpaper: {
    alignItems: 'center',
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentSoft,
  },
  widget: { width: '100%', maxWidth: 320, minHeight: 132, justifyContent: 'center' },
}));
