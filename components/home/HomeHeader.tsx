import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SearchPill } from '@/components/search/SearchPill';
import { HeaderBar, IconButton, Touchable, StyledText } from '@/components/ui';

import { useStyles } from './HomeHeader.styles';

export function HomeHeader(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <>
      <HeaderBar>
        <StyledText variant="display" headingLevel={1} style={styles.title}>
          OhAlso
        </StyledText>
        <IconButton
          icon="trash-outline"
          label="Trash"
          onPress={() => navigation.navigate('Trash')}
        />
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </HeaderBar>
      <Touchable
        aria-label="Search"
        style={styles.searchButton}
        onPress={() => navigation.navigate('Search')}
      >
        <SearchPill>
          <StyledText color="textSecondary">Search</StyledText>
        </SearchPill>
      </Touchable>
    </>
  );
}
