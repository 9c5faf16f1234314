import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { type ScrollEvent, ScrollView, type ScrollViewInstance, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { OnboardingCard } from '@/components/onboarding/OnboardingCard';
import { ONBOARDING_PAGES } from '@/components/onboarding/onboardingPages';
import { Button, StyledText } from '@/components/ui';
import { useBackButton } from '@/hooks/useBackButton';
import { useFinishOnboarding } from '@/hooks/useFinishOnboarding';
import { useStyles } from '@/styles/onboarding.styles';

export function OnboardingScreen(): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const navigation = useNavigation();
  const finishOnboarding = useFinishOnboarding();
  const pagerRef = useRef<ScrollViewInstance>(null);
  const [pageWidth, setPageWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === ONBOARDING_PAGES.length - 1;

  function scrollToPage(index: number): void {
    pagerRef.current?.scrollTo({ x: index * pageWidth, animated: !isMotionReduced });
  }

  function handleScroll({ nativeEvent }: ScrollEvent): void {
    if (pageWidth > 0) setPageIndex(Math.round(nativeEvent.contentOffset.x / pageWidth));
  }

  useBackButton(isFocused && pageIndex > 0, () => scrollToPage(pageIndex - 1));

  return (
    <SafeAreaView edges={['top', 'bottom']} style={styles.fill}>
      <View style={styles.header}>
        <StyledText variant="headline" headingLevel={1}>
          OhAlso
        </StyledText>
        <Button variant="plain" label="Skip" onPress={() => void finishOnboarding()} />
      </View>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width || pageWidth)}
        style={styles.fill}
      >
        {pageWidth > 0 &&
          ONBOARDING_PAGES.map((page, index) => (
            <OnboardingCard
              key={page.title}
              page={page}
              width={pageWidth}
              isCurrent={index === pageIndex}
            />
          ))}
      </ScrollView>
      <View style={styles.footer}>
        <View
          accessible
          role="img"
          aria-label={`Step ${pageIndex + 1} of ${ONBOARDING_PAGES.length}`}
          aria-live="polite"
          style={styles.dots}
        >
          {ONBOARDING_PAGES.map((page, index) => (
            <View key={page.title} style={[styles.dot, index === pageIndex && styles.currentDot]} />
          ))}
        </View>
        <View>
          <Button
            label={isLastPage ? 'Get started' : 'Next'}
            onPress={() => (isLastPage ? void finishOnboarding() : scrollToPage(pageIndex + 1))}
          />
          <Button
            variant="plain"
            label="Restore a backup"
            onPress={() => navigation.navigate('Restore')}
          />
        </View>
      </View>
    </SafeAreaView>
  );
}
