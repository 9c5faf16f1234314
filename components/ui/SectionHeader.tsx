import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { Typography } from './Typography';

interface SectionHeaderProps {
  title: string;
  style?: StyleProp<TextStyle>;
}

export function SectionHeader({ title, style }: SectionHeaderProps): ReactNode {
  return (
    <Typography variant="captionStrong" color="textSecondary" headingLevel={2} style={style}>
      {title}
    </Typography>
  );
}
