import CircleX from 'lucide-react-native/icons/circle-x';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { MAX_SYSTEM_SCALE, RADIUS, SPACE, TARGET } from '@/src/constants/tokens';
import { makeStyles, useLook } from '@/src/hooks/useLook';
import { Label, typefaceOf } from './Label';
import { RoundButton } from './RoundButton';

export interface FieldHandle {
  focus(): void;
}

interface FieldProps extends TextInputProps {
  ref?: Ref<FieldHandle>;
  label: string;
  /** The field's limit, shown beside the label. */
  hint: string;
  error?: string;
  /** Stands inside the frame, before the text. */
  lead?: ReactNode;
  value: string;
  onChangeText: (text: string) => void;
}

/** A labelled input with a clear button. */
export function Field({
  ref,
  label,
  hint,
  error,
  lead,
  style,
  ...input
}: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useLook();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

  function clear(): void {
    input.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <View style={styles.head}>
        <Label kind="label">{label}</Label>
        <Label kind="caption" tone="muted">
          {hint}
        </Label>
      </View>
      <View style={[styles.frame, focused && styles.focused, error !== undefined && styles.wrong]}>
        {lead}
        <TextInput
          ref={inputRef}
          aria-label={label}
          autoComplete="off"
          maxFontSizeMultiplier={MAX_SYSTEM_SCALE}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          selectionColor={colors.mint}
          style={[styles.input, style]}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          {...input}
        />
        {input.value !== '' && (
          <RoundButton
            look="bare"
            icon={CircleX}
            label={t('common.clearField', { field: label })}
            onPress={clear}
          />
        )}
      </View>
      {error !== undefined && (
        <Label role="alert" kind="caption" tone="danger">
          {error}
        </Label>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors, look) => ({
  field: { gap: SPACE.xs },
  head: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'baseline' },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.field,
    borderColor: colors.line,
  },
  focused: { borderColor: colors.accent },
  wrong: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingLeft: SPACE.md,
    paddingVertical: 10,
    color: colors.text,
    fontFamily: typefaceOf('body', look).fontFamily,
    fontSize: typefaceOf('body', look).fontSize,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
