import { type ReactNode, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { TextField } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { isTitleTooLong } from '@/utils/titles';

import { useStyles } from './TitleField.styles';

interface TitleFieldProps {
  value: string;
  /** Never receives a blank title. Pass the value through `fitTitle` before storing it. */
  onChange(title: string): void;
  style?: StyleProp<ViewStyle>;
}

export function TitleField({ value, onChange, style }: TitleFieldProps): ReactNode {
  const styles = useStyles();
  const [isEmptied, setIsEmptied] = useState(false);
  const [fallbackTitle, setFallbackTitle] = useState(value);

  function handleChangeText(text: string): void {
    const title = text.replace(/[\r\n]+/g, ' ');
    const isBlank = title.trim() === '';
    // Deleting a title letter by letter must fall back to the whole title, not its first letter.
    const isDeletion = isBlank || (!isEmptied && value.includes(title));
    if (!isDeletion) setFallbackTitle(title);
    setIsEmptied(isBlank);
    onChange(isBlank ? fallbackTitle : title);
  }

  return (
    <TextField
      label="Title"
      placeholder="Title"
      variant="plain"
      textVariant="headline"
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      value={isEmptied ? '' : value}
      onChangeText={handleChangeText}
      onFocus={() => setFallbackTitle(value)}
      errorMessage={isEmptied ? `A title is needed, so it stays “${value.trim()}”.` : null}
      helperText={
        isTitleTooLong(value)
          ? `A title shows up to ${LIMITS.maxTitleLength} characters. The full text is saved below it.`
          : undefined
      }
      containerStyle={style}
      style={styles.input}
    />
  );
}
