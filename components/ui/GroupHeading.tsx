import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { StyledText } from './StyledText';

interface GroupHeadingProps {
  title: string;
  style?: StyleProp<TextStyle>;
}

export function GroupHeading({ title, style }: GroupHeadingProps): ReactNode {
  return (
    <StyledText variant="captionStrong" color="textSecondary" headingLevel={2} style={style}>
      {title}
    </StyledText>
  );
}
