import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GroupHeading } from './GroupHeading';
import { useStyles } from './SettingsGroup.styles';
import { StyledText } from './StyledText';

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
      {title ? <GroupHeading title={title} style={styles.caption} /> : null}
      <View style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </View>
      {footnote ? (
        <StyledText variant="caption" color="textSecondary" style={styles.caption}>
          {footnote}
        </StyledText>
      ) : null}
    </View>
  );
}
