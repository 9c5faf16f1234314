import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type Tone, TONES } from '@/design';

import { useStyles } from './Banner.styles';
import { Button, type ButtonAction } from './Button';
import { useBackgroundColors } from './colorStyles';
import { Icon, type IconName } from './Icon';
import { LiveRegion } from './LiveRegion';
import { StyledText } from './StyledText';

interface BannerProps {
  message: string;
  title?: string;
  icon?: IconName;
  tone?: Tone;
  action?: ButtonAction;
  /** A quieter second choice, such as "Not now". */
  secondaryAction?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

/** An inline note, warning or offer. */
export function Banner({
  message,
  title,
  icon = 'information-circle-outline',
  tone = 'brand',
  action,
  secondaryAction,
  style,
}: BannerProps): ReactNode {
  const styles = useStyles();
  const backgroundColors = useBackgroundColors();
  const { background, foreground } = TONES[tone];

  return (
    <View style={[styles.banner, backgroundColors[background], style]}>
      <View style={styles.content}>
        <Icon name={icon} color={foreground} />
        <LiveRegion style={styles.textColumn}>
          {title ? <StyledText variant="label">{title}</StyledText> : null}
          <StyledText variant="caption">{message}</StyledText>
        </LiveRegion>
      </View>
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {secondaryAction && <Button variant="plain" size="small" {...secondaryAction} />}
          {action && <Button size="small" {...action} />}
        </View>
      )}
    </View>
  );
}
