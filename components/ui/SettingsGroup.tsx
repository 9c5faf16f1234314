import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeader } from './SectionHeader';
import { useStyles } from './SettingsGroup.styles';
import { Typography } from './Typography';

interface SettingsGroupProps {
  title?: string;
  footnote?: string;
  /** `SettingsRow` and `SwitchRow` elements. */
  children: ReactNode;
}

export function SettingsGroup({ title, footnote, children }: SettingsGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title ? <SectionHeader title={title} style={styles.caption} /> : null}
      <View style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </View>
      {footnote ? (
        <Typography variant="caption" color="textSecondary" style={styles.caption}>
          {footnote}
        </Typography>
      ) : null}
    </View>
  );
}
