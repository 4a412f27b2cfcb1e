import { use, useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { radius, space } from '@/constants/theme';
import { themedStyles, useColors } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Note } from './Note';
import { InsideSheet } from './Sheet';
import { SheetInput } from './SheetInput';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { textStyles } from './textStyles';

export type FrameProps = {
  label: string;
  /** Leaves the label to screen readers. */
  labelHidden?: boolean;
  error?: string;
  warning?: string;
  /** Colours the field but leaves the words to the caller: a narrow field has no room for them. */
  notesHidden?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The grey box of any kind of field, in the colours of its state. */
export function useFieldBox(
  { error, warning }: Pick<FrameProps, 'error' | 'warning'>,
  focused = false,
): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [
    styles.box,
    focused && styles.focused,
    warning ? styles.doubtful : null,
    error ? styles.invalid : null,
  ];
}

export function FieldFrame({
  label,
  labelHidden,
  error,
  warning,
  notesHidden,
  style,
  children,
}: FrameProps & { children: ReactNode }): ReactNode {
  return (
    <View style={[useStyles().frame, style]}>
      {!labelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {!notesHidden && <Note tone={error ? 'danger' : 'warning'}>{error ?? warning}</Note>}
    </View>
  );
}

export type FieldProps = FrameProps &
  Omit<TextInputProps, 'style'> & {
    ref?: Ref<TextInput>;
    leading?: ReactNode;
    trailing?: ReactNode;
    /** White with an outline, for a field that lies on the page and not in a panel. */
    raised?: boolean;
    inputStyle?: StyleProp<TextStyle>;
  };

export function Field(props: FieldProps): ReactNode {
  const {
    label,
    labelHidden,
    error,
    warning,
    notesHidden,
    style,
    leading,
    trailing,
    raised,
    inputStyle,
    ref,
    autoFocus,
    ...input
  } = props;
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const box = useFieldBox(props, focused);
  const sheet = use(InsideSheet);
  const Input = (sheet ? SheetInput : TextInput) as typeof TextInput;

  const own = useRef<TextInput>(null);
  useImperativeHandle(ref, () => own.current as TextInput, []);
  // Focus taken while a sheet is still sliding up leaves the sheet in the wrong place.
  const focusNow = autoFocus && sheet?.arrived;
  useEffect(() => {
    if (focusNow) own.current?.focus();
  }, [focusNow]);

  return (
    <FieldFrame {...{ label, labelHidden, error, warning, notesHidden, style }}>
      <View style={[box, raised && styles.raised, raised && !focused && !error && styles.outlined]}>
        {leading && <View style={styles.leading}>{leading}</View>}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          {...input}
          ref={own}
          autoFocus={autoFocus && !sheet}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, inputStyle]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

type SelectProps = FrameProps & {
  value: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
};

/** A field whose value is picked and not typed. */
export function SelectField({
  value,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...frame
}: SelectProps): ReactNode {
  const styles = useStyles();
  return (
    <FieldFrame {...frame}>
      <Tappable
        aria-label={`${frame.label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[useFieldBox(frame), styles.select]}
      >
        <Text variant="input" color={value ? 'text' : 'muted'} style={styles.selected}>
          {value ?? placeholder}
        </Text>
        <Icon name={icon} size={18} color="brand" />
      </Tappable>
    </FieldFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { gap: space.sm },
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.well,
    backgroundColor: colors.well,
  },
  raised: { backgroundColor: colors.surface },
  outlined: { borderColor: colors.border },
  focused: { borderColor: colors.brand },
  doubtful: { borderColor: colors.warningFill, backgroundColor: colors.warningWash },
  invalid: { borderColor: colors.danger },
  leading: { paddingLeft: space.md },
  // The box shows the focus, so the browser's own ring is taken off the input.
  input: {
    ...textStyles.input,
    flex: 1,
    minWidth: 0,
    minHeight: 45,
    padding: 11,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  select: { gap: space.xs, paddingHorizontal: 11 },
  selected: { flex: 1 },
}));
