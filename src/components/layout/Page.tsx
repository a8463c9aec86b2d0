import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, SPACE } from '@/src/constants/tokens';
import { makeStyles } from '@/src/hooks/useLook';
import { Label, RoundButton } from '../core';

interface FrameProps {
  children?: ReactNode;
  /** The bottom bar keeps clear of the home indicator itself. */
  aboveBar?: boolean;
  /** A see-through colour laid over the background. */
  tint?: string;
}

/** A whole screen: its background, the safe areas and, on a tablet, a column. */
export function Frame({ children, aboveBar, tint }: FrameProps): ReactElement {
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const insets = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: aboveBar ? 0 : bottom,
  };
  return (
    <View style={styles.ground}>
      {tint !== undefined && <View style={[StyleSheet.absoluteFill, { backgroundColor: tint }]} />}
      <KeyboardAvoidingView behavior="padding" enabled={!aboveBar} style={styles.column}>
        <View style={[styles.fill, insets]}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

interface PageProps {
  title: string;
  /** Round buttons at the end of the header. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** A screen of the bottom bar. */
export function BarPage({
  title,
  actions,
  tint,
  children,
}: PageProps & Pick<FrameProps, 'tint'>): ReactElement {
  const styles = useStyles();
  return (
    <Frame aboveBar tint={tint}>
      <View style={styles.header}>
        <Label
          role="heading"
          aria-level={1}
          kind="title"
          maxFontSizeMultiplier={1}
          style={styles.fill}
        >
          {title}
        </Label>
        {actions}
      </View>
      {children}
    </Frame>
  );
}

/** A screen that opens above the bar, and leads back. */
export function Page({ title, actions, children }: PageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Frame>
      <View style={styles.header}>
        <RoundButton
          icon={ArrowLeft}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <Label role="heading" aria-level={1} kind="heading" style={styles.heading}>
          {title}
        </Label>
        {actions}
      </View>
      {children}
    </Frame>
  );
}

/** The scrolling body of a page. */
export function PageBody({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
    >
      {children}
    </ScrollView>
  );
}

/** Stays at the foot of a page, above the keyboard. */
export function PageFoot({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().foot}>{children}</View>;
}

const useStyles = makeStyles((colors) => ({
  ground: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
  fill: { flex: 1 },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
  heading: { flex: 1, marginLeft: SPACE.xs },
  body: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.sm },
  foot: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
