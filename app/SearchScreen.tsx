import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { SearchField } from '@/components/search/SearchField';
import { SearchPill } from '@/components/search/SearchPill';
import { SearchResults } from '@/components/search/SearchResults';
import {
  Chip,
  ChipRow,
  EmptyState,
  HeaderBackButton,
  HeaderBar,
  StyledText,
} from '@/components/ui';
import { ITEM_TYPE_DISPLAY } from '@/constants/itemTypes';
import { useStyles } from '@/styles/search.styles';
import type { ItemType } from '@/types/items';
import type { RootScreenProps } from '@/types/navigation';

const TYPE_FILTERS = [null, 'capture', 'task', 'memory'] as const;

export function SearchScreen({ route }: RootScreenProps<'Search'>): ReactNode {
  const styles = useStyles();
  const initialText = route.params?.query ?? '';
  const [text, setText] = useState(initialText);
  const [type, setType] = useState<ItemType | null>(null);
  const query = text.trim();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <HeaderBar>
        <HeaderBackButton />
        <StyledText headingLevel={1} style={styles.screenReaderOnly}>
          Search
        </StyledText>
        <SearchPill style={styles.pill}>
          <SearchField initialText={initialText} onChangeText={setText} />
        </SearchPill>
      </HeaderBar>
      <ChipRow label="Type" isScrollable style={styles.filters}>
        {TYPE_FILTERS.map((filter) => (
          <Chip
            key={filter ?? 'all'}
            label={filter ? ITEM_TYPE_DISPLAY[filter].listName : 'All'}
            isSelected={filter === type}
            onPress={() => setType(filter)}
          />
        ))}
      </ChipRow>
      <View style={styles.fill}>
        {query ? (
          <SearchResults query={query} type={type} />
        ) : (
          <EmptyState
            icon="search"
            title="Half a word is enough"
            message="Search titles, notes, transcripts and #tags. Typos are fine."
          />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
