import { useId, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { useSpokenFault } from '../../hooks/useSpokenFault';
import { RADIUS, SPACE } from '../../theme/metrics';
import { textStyle } from '../../theme/textVariants';
import { ToneContext, useSurface, useTheme } from '../../theme/useTheme';
import { scriptOf } from '../../utils/text';
import { AppText } from './AppText';
import { FLOW } from './direction';
import { Column, Row } from './Flex';

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Keeps the label for screen readers only, where the field's purpose is plain to see. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  leading?: React.ReactNode;
  trailing?: React.ReactNode;
};

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  leading,
  trailing,
  style,
  ...input
}: TextFieldProps) {
  const { language: appLanguage } = useLocale();
  const { textScale, faintLine, scheme } = useTheme();
  const { inset } = useSurface();
  const field = useSurface(inset);
  const [isFocused, setFocused] = useState(false);
  const language = scriptOf(input.value ?? '') ?? appLanguage;
  const { fontFamily, fontSize, lineHeight } = textStyle('body', language, textScale);
  const ring = error ? field.error : isFocused ? field.heading : faintLine;
  const note = error || hint;
  const noteId = useId();
  useSpokenFault(error);

  return (
    <Column gap="sm">
      {!hideLabel && (
        <AppText variant="label" ink="heading">
          {label}
        </AppText>
      )}
      <ToneContext value={inset}>
        <Row
          gap="sm"
          style={[
            styles.frame,
            { backgroundColor: field.background, borderColor: ring },
            !!trailing && styles.tight,
          ]}
        >
          {leading}
          <TextInput
            aria-label={label}
            aria-invalid={!!error}
            aria-describedby={note ? noteId : undefined}
            accessibilityHint={note}
            allowFontScaling={false}
            placeholderTextColor={field.muted}
            keyboardAppearance={scheme}
            // Only then does iOS scroll the page to keep the caret of a growing field in view.
            scrollEnabled={!input.multiline}
            // Enter puts a phone's keyboard away. In a browser it would only lose the focus.
            {...(Platform.OS === 'web' && { blurOnSubmit: false })}
            {...input}
            onFocus={event => {
              setFocused(true);
              input.onFocus?.(event);
            }}
            onBlur={event => {
              setFocused(false);
              input.onBlur?.(event);
            }}
            style={[
              styles.input,
              // Laid out left to right, an input's alignment means the same on every platform.
              FLOW.en.style,
              {
                fontFamily,
                fontSize,
                color: field.text,
                textAlign: language === 'ar' ? 'right' : 'left',
              },
              input.multiline && [styles.multiline, { lineHeight }],
              style,
            ]}
          />
          {trailing}
        </Row>
      </ToneContext>
      {!!error && (
        <AppText variant="small" ink="error" role="alert" id={noteId}>
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText variant="small" ink="muted" id={noteId}>
          {hint}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.row, borderWidth: 2, paddingStart: SPACE.lg, paddingEnd: SPACE.lg },
  tight: { paddingEnd: SPACE.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 160,
    // Past this it scrolls, so that its error stays near.
    maxHeight: 360,
    paddingVertical: SPACE.md,
    verticalAlign: 'top',
    // Phones grow a field with its text unasked.
    ...(Platform.OS === 'web' && { fieldSizing: 'content' }),
  },
});
