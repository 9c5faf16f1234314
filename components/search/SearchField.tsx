import { type ReactNode, startTransition, useRef, useState } from 'react';

import { IconButton, TextField, type TextFieldHandle } from '@/components/ui';

import { useStyles } from './SearchField.styles';

interface SearchFieldProps {
  initialText: string;
  /** Called in a transition, so that a keystroke waits for no render but the field's. */
  onChangeText(text: string): void;
}

/** The input and the Clear button inside a `SearchPill`. */
export function SearchField({ initialText, onChangeText }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const fieldRef = useRef<TextFieldHandle>(null);
  const [text, setText] = useState(initialText);

  function changeText(newText: string): void {
    setText(newText);
    startTransition(() => onChangeText(newText));
  }

  function clearText(): void {
    changeText('');
    fieldRef.current?.focus();
  }

  const clearButton = (
    <IconButton icon="close-circle" iconSize="md" label="Clear search" onPress={clearText} />
  );

  return (
    <>
      <TextField
        ref={fieldRef}
        variant="plain"
        role="searchbox"
        label="Search"
        placeholder="Search"
        value={text}
        onChangeText={changeText}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        containerStyle={styles.container}
        style={styles.input}
      />
      {text !== '' && clearButton}
    </>
  );
}
