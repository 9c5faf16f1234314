import { type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { type TextVariant, useTheme } from '@/design';
import { useSubmitShortcut } from '@/hooks/useSubmitShortcut';

import { StyledText } from './StyledText';
import { useStyles as useTextStyles } from './StyledText.styles';
import { useStyles } from './TextField.styles';

export type TextFieldHandle = TextInputInstance;

interface TextFieldProps extends TextInputProps {
  /** The accessible name. The `outlined` variant also shows it above the field. */
  label: string;
  /** `plain` has no frame, padding or visible label, for use inside a pill or a card. */
  variant?: 'outlined' | 'plain';
  textVariant?: TextVariant;
  helperText?: string;
  errorMessage?: string | null;
  /** Called on Ctrl+Enter or Cmd+Enter. */
  onSubmitShortcut?(): void;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextFieldHandle>;
}

/**
 * Also the input for sheets. `SheetHost` keeps every sheet above the keyboard, so the focus
 * tracking of `BottomSheetTextInput` is not needed. A multiline field grows up to `style.maxHeight`.
 */
export function TextField({
  label,
  variant = 'outlined',
  textVariant = 'body',
  helperText,
  errorMessage,
  onSubmitShortcut,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const textStyles = useTextStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(inputProps.autoFocus ?? false);
  const isOutlined = variant === 'outlined';

  useSubmitShortcut(isFocused && Boolean(onSubmitShortcut), () => onSubmitShortcut?.());

  return (
    <View style={[styles.container, containerStyle]}>
      {isOutlined && (
        <StyledText variant="captionStrong" color="textSecondary" aria-hidden>
          {label}
        </StyledText>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(errorMessage)}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.brand}
        selectionHandleColor={colors.brand}
        selectionColor={colors.highlight}
        style={[
          textStyles[textVariant],
          styles.input,
          inputProps.multiline && styles.multiline,
          isOutlined && styles.outlined,
          isOutlined && isFocused && styles.focused,
          isOutlined && Boolean(errorMessage) && styles.invalid,
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {errorMessage ? (
        <StyledText variant="caption" color="dangerText" role="alert" aria-live="polite">
          {errorMessage}
        </StyledText>
      ) : null}
      {helperText && !errorMessage ? (
        <StyledText variant="caption" color="textSecondary">
          {helperText}
        </StyledText>
      ) : null}
    </View>
  );
}
