import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playHaptic } from '@/hooks/haptics';

import { Icon, type IconName } from './Icon';
import { useStyles } from './SettingsRow.styles';
import { StyledText } from './StyledText';
import { SwitchIndicator } from './SwitchIndicator';
import { Touchable } from './Touchable';

interface RowContentProps {
  icon: IconName;
  title: string;
  description?: string;
  /** The current value, at the end of the title line. */
  value?: string;
  isDestructive?: boolean;
}

function getRowLabel({ title, description, value }: RowContentProps): string {
  return [title, description, value].filter(Boolean).join(', ');
}

function RowContent({
  icon,
  title,
  description,
  value,
  isDestructive,
}: RowContentProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <Icon name={icon} color={isDestructive ? 'dangerText' : 'brandText'} />
      <View style={styles.texts}>
        <View style={[styles.titleColumn, Boolean(description) && styles.describedTitleColumn]}>
          <StyledText color={isDestructive ? 'dangerText' : 'text'}>{title}</StyledText>
          {description ? (
            <StyledText variant="caption" color="textSecondary">
              {description}
            </StyledText>
          ) : null}
        </View>
        {value ? (
          <StyledText color="textSecondary" style={styles.value}>
            {value}
          </StyledText>
        ) : null}
      </View>
    </>
  );
}

interface SettingsRowProps extends RowContentProps {
  /** Without it, the row only displays information. */
  onPress?(): void;
  isDisabled?: boolean;
  /** Replaces the chevron; null removes it. May be a control only when `onPress` is undefined. */
  trailing?: ReactNode;
}

export function SettingsRow({
  onPress,
  isDisabled,
  trailing,
  ...content
}: SettingsRowProps): ReactNode {
  const styles = useStyles();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }

  return (
    <Touchable
      aria-label={getRowLabel(content)}
      feedback="highlight"
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      {trailing === undefined ? (
        <Icon name="chevron-forward" size="sm" color="outline" />
      ) : (
        trailing
      )}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<RowContentProps, 'icon' | 'title' | 'description'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, isDisabled, ...content }: SwitchRowProps): ReactNode {
  const styles = useStyles();

  function toggleSwitch(): void {
    playHaptic('selection');
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={getRowLabel(content)}
      feedback="highlight"
      isDisabled={isDisabled}
      onPress={toggleSwitch}
      style={styles.row}
    >
      <RowContent {...content} />
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}
