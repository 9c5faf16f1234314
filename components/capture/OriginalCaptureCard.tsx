import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AudioPlayer } from '@/components/audio/AudioPlayer';
import { Button, Card, Icon, StyledText } from '@/components/ui';
import { useDateFormatter } from '@/hooks/useClock';
import type { Capture } from '@/types/items';
import { getCaptureText } from '@/utils/items';
import { abbreviateText } from '@/utils/text';

import { describeSource } from './captureSources';
import { useStyles } from './OriginalCaptureCard.styles';

const COLLAPSED_TEXT_LENGTH = 280;

export function CaptureSourceLine({ capture }: { capture: Capture }): ReactNode {
  const styles = useStyles();
  const formatter = useDateFormatter();
  const { icon, label } = describeSource(capture);
  return (
    <View style={styles.sourceLine}>
      <Icon name={icon} size="sm" color="textSecondary" />
      <StyledText variant="caption" color="textSecondary" style={styles.sourceText}>
        {`${label} · ${formatter.formatDateTime(capture.createdAt)}`}
      </StyledText>
    </View>
  );
}

/** The capture's recording; nothing for a text capture. */
export function CaptureAudio({ capture }: { capture: Capture }): ReactNode {
  const { audioPath, durationSec, audioLevels } = capture;
  if (!audioPath) return null;
  return <AudioPlayer audioPath={audioPath} durationSec={durationSec} levels={audioLevels} />;
}

interface OriginalCaptureCardProps {
  capture: Capture;
  /** Larger text that cannot be selected, for a card that is swiped. */
  isProminent?: boolean;
}

/** A capture's original words and audio, read-only, on a sand card. */
export function OriginalCaptureCard({
  capture,
  isProminent = false,
}: OriginalCaptureCardProps): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const text = getCaptureText(capture);

  return (
    <View role="group" aria-label="Original capture">
      <Card variant="sand" style={isProminent && styles.prominentCard}>
        <CaptureSourceLine capture={capture} />
        {text !== '' && (
          <StyledText variant={isProminent ? 'title' : 'body'} selectable={!isProminent}>
            {isExpanded ? text : abbreviateText(text, COLLAPSED_TEXT_LENGTH)}
          </StyledText>
        )}
        {text.length > COLLAPSED_TEXT_LENGTH && (
          <Button
            label={isExpanded ? 'Show less' : 'Show all'}
            variant="text"
            size="small"
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.expandButton}
          />
        )}
        <CaptureAudio capture={capture} />
      </Card>
    </View>
  );
}

/** For an item that has audio but no capture, such as an imported one. */
export function RecordingCard({ audioPath }: { audioPath: string }): ReactNode {
  return (
    <Card variant="sand">
      <AudioPlayer audioPath={audioPath} durationSec={null} levels={[]} />
    </Card>
  );
}
