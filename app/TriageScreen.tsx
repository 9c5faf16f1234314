import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundSummary } from '@/components/triage/RoundSummary';
import { TriageStep } from '@/components/triage/TriageStep';
import {
  Button,
  DoubleTapGuard,
  ErrorState,
  LoadingState,
  ProgressBar,
  Screen,
  StyledText,
} from '@/components/ui';
import { SPACING } from '@/design';
import { type TriageRound, useTriageRound } from '@/hooks/capture/useTriageRound';
import { useStyles } from '@/styles/triage.styles';

function RoundProgress({ round }: { round: TriageRound }): ReactNode {
  const styles = useStyles();
  const { captures, decisions } = round;
  const lastDecision = decisions.at(-1);
  const cardNumber = Math.min(decisions.length + 1, captures.length);

  return (
    <View style={styles.progress}>
      <View style={styles.line}>
        <View style={styles.fill}>
          <ProgressBar label="Round progress" progress={decisions.length / captures.length} />
        </View>
        <StyledText
          variant="captionStrong"
          color="textSecondary"
        >{`${cardNumber} of ${captures.length}`}</StyledText>
      </View>
      <View style={[styles.line, styles.statusLine]}>
        <StyledText variant="caption" color="textSecondary" aria-live="polite" style={styles.fill}>
          {lastDecision?.message ?? 'Tap a button, or swipe the card.'}
        </StyledText>
        {lastDecision && (
          <Button
            label="Undo"
            icon="arrow-undo-outline"
            size="small"
            variant="text"
            onPress={round.undoDecision}
            style={styles.undoButton}
          />
        )}
      </View>
    </View>
  );
}

export function TriageScreen(): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const round = useTriageRound();
  const capture = round.captures[round.decisions.length];

  return (
    <Screen
      title="Sort one at a time"
      isScrollable={false}
      contentStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
    >
      {round.status === 'pending' && <LoadingState />}
      {round.status === 'error' && <ErrorState onRetry={round.retryLoad} />}
      {round.captures.length > 0 && <RoundProgress round={round} />}
      {capture && <TriageStep initialCapture={capture} onDecide={round.recordDecision} />}
      {round.status === 'success' && !capture && (
        <RoundSummary
          seenIds={round.seenIds}
          onContinue={round.startNextRound}
          onStop={navigation.goBack}
        />
      )}
      {round.decisions.length > 0 && <DoubleTapGuard key={round.decisions.length} />}
    </Screen>
  );
}
