import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FocusScope, ScrollArea, StyledText } from '@/components/ui';

import { useStyles } from './OnboardingCard.styles';
import type { OnboardingPage } from './onboardingPages';

interface OnboardingCardProps {
  page: OnboardingPage;
  width: number;
  isCurrent: boolean;
}

export function OnboardingCard({ page, width, isCurrent }: OnboardingCardProps): ReactNode {
  const styles = useStyles();
  return (
    <FocusScope isActive={isCurrent} restoresFocus={false} style={[styles.page, { width }]}>
      <ScrollArea contentContainerStyle={styles.content}>
        <View style={styles.illustrationCard} aria-hidden>
          <View style={styles.illustration}>{page.illustration}</View>
        </View>
        <StyledText variant="display" headingLevel={2}>
          {page.title}
        </StyledText>
        <StyledText color="textSecondary">{page.message}</StyledText>
        {page.offer ? <View style={styles.offer}>{page.offer}</View> : null}
      </ScrollArea>
    </FocusScope>
  );
}
