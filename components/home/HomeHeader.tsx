import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SearchPill } from '@/components/search/SearchPill';
import { HeaderBar, IconButton, Touchable, Typography } from '@/components/ui';

import { useStyles } from './HomeHeader.styles';

export function HomeHeader(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <>
      <HeaderBar>
        <Typography variant="display" headingLevel={1} style={styles.title}>
          OhAlso
        </Typography>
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
          <Typography color="textSecondary">Search</Typography>
        </SearchPill>
      </Touchable>
    </>
  );
}
