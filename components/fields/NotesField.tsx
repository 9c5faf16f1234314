import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow, TextField } from '@/components/ui';
import { useOpenLink } from '@/hooks/useOpenLink';
import { findLinks } from '@/utils/links';
import { abbreviateText } from '@/utils/text';

import { useStyles } from './NotesField.styles';

const MAX_LINK_LABEL_LENGTH = 34;

function LinkChips({ text }: { text: string }): ReactNode {
  const openLink = useOpenLink();
  const urls = [...new Set(findLinks(text).map((link) => link.url))];
  if (urls.length === 0) return null;

  return (
    <ChipRow label="Links">
      {urls.map((url) => {
        const address = url.replace(/^\w+:(\/\/)?(www\.)?/, '');
        return (
          <Chip
            key={url}
            icon={url.startsWith('mailto:') ? 'mail-outline' : 'open-outline'}
            label={abbreviateText(address, MAX_LINK_LABEL_LENGTH)}
            aria-label={`Open ${address}`}
            onPress={() => openLink(url)}
          />
        );
      })}
    </ChipRow>
  );
}

interface NotesFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChange(value: string): void;
  /** The item's title. Its links are listed with those of `value`. */
  title: string;
  helperText?: string;
  size?: 'compact' | 'tall';
}

/** A growing text field. A tap in an input places the caret, so its links are listed under it. */
export function NotesField({
  label,
  placeholder,
  value,
  onChange,
  title,
  helperText,
  size = 'compact',
}: NotesFieldProps): ReactNode {
  const styles = useStyles();
  const linkSourceText = useDeferredValue(`${title}\n${value}`);
  return (
    <View>
      <TextField
        label={label}
        placeholder={placeholder}
        helperText={helperText}
        variant="plain"
        multiline
        value={value}
        onChangeText={onChange}
        style={styles[size]}
      />
      <LinkChips text={linkSourceText} />
    </View>
  );
}
