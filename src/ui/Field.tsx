import { type ReactNode, type RefObject, useContext, useRef, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { corner, fonts, size, space } from '@/theme';

import { Column } from './layout';
import { Text, useToneOnPaper } from './Text';
import { FieldInUseContext } from './useFieldInView';
import { usePalette } from './usePalette';

/** Digits come first, but units, fractions, both decimal marks and a return key are all there. */
const AMOUNT_KEYBOARD: TextInputProps = {
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' }),
  autoCapitalize: 'none',
  autoCorrect: false,
  selectTextOnFocus: true,
};

export interface InputProps extends TextInputProps {
  ref?: RefObject<TextInput | null>;
  label: string;
  /** Takes a number, perhaps with a unit. */
  amount?: boolean;
  /** For a row of a table: smaller, and with no outline until it is in use. */
  compact?: boolean;
  invalid?: boolean;
}

/** A text box whose label is for screen readers only. */
export function Input(props: InputProps): ReactNode {
  const { ref, label, amount, compact, invalid, style, onFocus, onBlur, ...rest } = props;
  const palette = usePalette();
  const ownRef = useRef<TextInput>(null);
  const input = ref ?? ownRef;
  const setFieldInUse = useContext(FieldInUseContext);
  const [isFocused, setFocused] = useState(false);

  const backgroundColor = compact && amount ? palette.page : palette.card;
  const restingBorder = compact ? backgroundColor : palette.line;
  const border = isFocused ? palette.text : restingBorder;
  return (
    <TextInput
      ref={input}
      aria-label={label}
      placeholderTextColor={palette.hint}
      cursorColor={palette.crustText}
      returnKeyType={props.multiline ? 'default' : 'done'}
      onFocus={(event) => {
        setFocused(true);
        setFieldInUse(input.current);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        setFieldInUse(null);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        amount && props.value !== '' && styles.amount,
        compact && styles.compact,
        props.multiline && styles.multiline,
        { backgroundColor, color: palette.text, borderColor: invalid ? palette.crustText : border },
        style,
      ]}
      {...(amount && AMOUNT_KEYBOARD)}
      {...rest}
    />
  );
}

export interface FieldNoteProps {
  error?: string;
  hint?: string;
}

/** What stands under a field: what is wrong with it, or else what helps. */
export function FieldNote({ error, hint }: FieldNoteProps): ReactNode {
  const color = useToneOnPaper(error ? 'crustText' : 'muted');
  if (error) {
    return (
      <Text role="alert" aria-live="polite" variant="captionStrong" color={color}>
        {error}
      </Text>
    );
  }
  if (!hint) return null;
  return (
    <Text variant="caption" color={color}>
      {hint}
    </Text>
  );
}

export interface FieldProps extends InputProps, FieldNoteProps {
  /** Shares a row with other fields. */
  grow?: boolean;
}

export function Field({ error, hint, grow, ...input }: FieldProps): ReactNode {
  return (
    <Column gap="xs" style={grow && styles.shared}>
      <Text aria-hidden variant="overline" color={useToneOnPaper('muted')}>
        {input.label}
      </Text>
      <Input invalid={Boolean(error)} {...input} />
      <FieldNote error={error} hint={hint} />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: size.button,
    paddingHorizontal: space.md,
    borderRadius: corner.field,
    borderWidth: size.outline,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: fonts.text,
    fontSize: 17,
  },
  amount: { fontFamily: fonts.number },
  compact: { minHeight: size.target, paddingHorizontal: 6, fontSize: 15 },
  multiline: { minHeight: 88, maxHeight: 180, paddingVertical: space.md, textAlignVertical: 'top' },
  shared: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
