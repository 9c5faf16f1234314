import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon, StyledText } from '@/components/ui';
import { playHaptic } from '@/hooks/haptics';
import { getSwipeChoice, type TriageChoice } from '@/services/triage/swipeChoice';

import { useStyles } from './SwipeCard.styles';
import { TRIAGE_CHOICES } from './triageChoices';

const ACTIVATION_OFFSET: [number, number] = [-16, 16];
const ROTATION_DEGREES_PER_PIXEL = 0.04;

interface SwipeCardProps {
  /** Resolves to false when the choice failed; the card then springs back. */
  onChoose(choice: TriageChoice): Promise<boolean>;
  children: ReactNode;
}

/** Content that is taller than the screen scrolls, and can then be swiped only sideways. */
export function SwipeCard({ onChoose, children }: SwipeCardProps): ReactNode {
  const styles = useStyles();
  const translationX = useSharedValue(0);
  const translationY = useSharedValue(0);
  const [pendingChoice, setPendingChoice] = useState<TriageChoice | null>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = Math.round(contentHeight) > Math.round(viewportHeight);

  function previewChoice(choice: TriageChoice | null): void {
    setPendingChoice(choice);
    if (choice) playHaptic('selection');
  }

  async function finishSwipe(choice: TriageChoice | null): Promise<void> {
    if (choice && (await onChoose(choice))) return;
    translationX.set(withSpring(0));
    translationY.set(withSpring(0));
  }

  const panGesture = usePanGesture({
    activeOffsetX: ACTIVATION_OFFSET,
    activeOffsetY: isScrollable ? undefined : ACTIVATION_OFFSET,
    failOffsetY: isScrollable ? ACTIVATION_OFFSET : undefined,
    onUpdate: (event) => {
      'worklet';
      translationX.set(event.translationX);
      translationY.set(isScrollable ? 0 : event.translationY);
    },
    onDeactivate: (event) => {
      'worklet';
      const choice = event.canceled ? null : getSwipeChoice(translationX.get(), translationY.get());
      scheduleOnRN(finishSwipe, choice);
    },
  });

  useAnimatedReaction(
    () => getSwipeChoice(translationX.get(), translationY.get()),
    (choice, previousChoice) => {
      if (choice !== previousChoice) scheduleOnRN(previewChoice, choice);
    },
  );

  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translationX.get() },
      { translateY: translationY.get() },
      { rotate: `${translationX.get() * ROTATION_DEGREES_PER_PIXEL}deg` },
    ],
  }));

  return (
    <View style={styles.container}>
      <ScrollView
        scrollEnabled={isScrollable}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={styles.scrollContent}
      >
        <GestureDetector gesture={panGesture} touchAction={isScrollable ? 'pan-y' : 'none'}>
          <Animated.View style={[styles.card, dragStyle]}>{children}</Animated.View>
        </GestureDetector>
      </ScrollView>
      {pendingChoice && (
        <View style={styles.choiceLabel} aria-hidden>
          <Icon name={TRIAGE_CHOICES[pendingChoice].icon} size="lg" color="textInverse" />
          <StyledText variant="title" color="textInverse">
            {TRIAGE_CHOICES[pendingChoice].name}
          </StyledText>
        </View>
      )}
    </View>
  );
}
