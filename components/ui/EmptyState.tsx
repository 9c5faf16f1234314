import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonAction } from './Button';
import { useStyles } from './EmptyState.styles';
import { Icon, type IconName } from './Icon';
import { ScrollArea } from './ScrollArea';
import { StyledText } from './StyledText';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: ButtonAction;
  /** Set to 1 when the state is the whole screen. */
  headingLevel?: 1 | 2;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  headingLevel,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollArea contentContainerStyle={styles.container}>
      <View style={styles.illustration}>
        <View style={styles.bubble}>
          <Icon name={icon} size="xl" color="brandText" />
        </View>
        <View style={styles.largeDot} />
        <View style={styles.smallDot} />
      </View>
      <StyledText variant="title" align="center" headingLevel={headingLevel}>
        {title}
      </StyledText>
      {message ? (
        <StyledText color="textSecondary" align="center" style={styles.message}>
          {message}
        </StyledText>
      ) : null}
      {action && <Button variant="tonal" style={styles.action} {...action} />}
    </ScrollArea>
  );
}

export function ErrorState({ onRetry }: { onRetry(): void }): ReactNode {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Couldn't load this"
      message="Nothing was changed."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
