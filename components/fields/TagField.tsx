import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow, Icon, TextField, StyledText } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { useServices } from '@/contexts/ServicesContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { cleanTagName, getTagKey, normalizeTags } from '@/services/tags/tagNames';

import { TagCompletions } from './TagCompletions';
import { useStyles } from './TagField.styles';

const SEPARATOR_PATTERN = /[,，\n]|\s(?=#)/;

function fitsTagLimit(name: string): boolean {
  return cleanTagName(name).length <= LIMITS.maxTagLength;
}

interface TagFieldProps {
  value: string[];
  /** Includes the tag that is still being typed, so that leaving the form cannot lose it. */
  onChange(tags: string[]): void;
}

export function TagField({ value, onChange }: TagFieldProps): ReactNode {
  const styles = useStyles();
  const services = useServices();
  const [inputText, setInputText] = useState('');
  const [pendingTagKey, setPendingTagKey] = useState<string | null>(null);
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  const committedTags = value.filter((tag) => getTagKey(tag) !== pendingTagKey);

  const { data: matchingTags = [] } = useDatabaseQuery(
    ['tagCompletions', inputText, committedTags],
    () => services.tags.listCompletions(inputText, committedTags),
    { isEnabled: hasBeenFocused, keepsPreviousData: true },
  );
  const completions = matchingTags.filter((tag) => tag !== cleanTagName(inputText));

  function updateField(tags: string[], text: string): void {
    const allTags = fitsTagLimit(text) ? normalizeTags([...tags, text]) : tags;
    setInputText(text);
    setPendingTagKey(allTags.length > tags.length ? getTagKey(text) : null);
    onChange(allTags);
  }

  /** Names over the length limit stay in the input, followed by `remainingText`. */
  function commitTags(names: string[], remainingText = ''): void {
    const acceptedNames = names
      .filter(fitsTagLimit)
      .map((name) => matchingTags.find((tag) => getTagKey(tag) === getTagKey(name)) ?? name);
    const rejectedNames = names.filter((name) => !fitsTagLimit(name));
    updateField(
      normalizeTags([...committedTags, ...acceptedNames]),
      [...rejectedNames, remainingText].filter(Boolean).join(','),
    );
  }

  function handleChangeText(text: string): void {
    const parts = text.split(SEPARATOR_PATTERN);
    commitTags(parts.slice(0, -1), parts.at(-1));
  }

  function removeTag(removedTag: string): void {
    const remainingTags = committedTags.filter((tag) => tag !== removedTag);
    updateField(remainingTags, inputText);
  }

  return (
    <View>
      <ChipRow label="Tags" style={styles.frame}>
        <Icon name="pricetag-outline" color="brandText" />
        {committedTags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            aria-label={`Remove tag ${tag}`}
            trailingIcon="close"
            onPress={() => removeTag(tag)}
          />
        ))}
        <TextField
          label="Add a tag"
          placeholder="Add a tag"
          variant="plain"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          submitBehavior={inputText ? 'submit' : 'blurAndSubmit'}
          value={inputText}
          onChangeText={handleChangeText}
          onSubmitEditing={() => commitTags([inputText])}
          onFocus={() => setHasBeenFocused(true)}
          containerStyle={styles.inputContainer}
          style={styles.input}
        />
      </ChipRow>
      {!fitsTagLimit(inputText) && (
        <StyledText variant="caption" color="dangerText" role="alert" style={styles.error}>
          A tag can have up to {LIMITS.maxTagLength} characters.
        </StyledText>
      )}
      {hasBeenFocused && (
        <TagCompletions tags={completions} onSelect={(tag) => commitTags([tag])} />
      )}
    </View>
  );
}
