import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/design';

import type { IconName } from './Icon';
import { useStyles } from './ListRow.styles';
import { RoundIcon } from './RoundIcon';
import { StyledText } from './StyledText';
import { getToggleStateProps } from './toggleState';
import { Touchable } from './Touchable';

interface ListRowProps {
  /** A string gets the row's text style; any other node is rendered as it is. */
  title: ReactNode;
  titleLineCount?: number;
  subtitle?: ReactNode;
  /** Short text at the end of the title line, such as a time. */
  meta?: string;
  /** The accessible name. Defaults to the row's text. */
  label?: string;
  /** Names the row as a group, which gives context to controls with generic labels. */
  groupLabel?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** Undefined outside multi-select. */
  isSelected?: boolean;
  onPress(): void;
  onLongPress?(): void;
  /** `leading`, `trailing` and `footer` are siblings of the pressable area and may hold controls. */
  leading?: ReactNode;
  trailing?: ReactNode;
  footer?: ReactNode;
  /** Non-interactive content under the subtitle, such as badges. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleLineCount = 2,
  subtitle,
  meta,
  label,
  groupLabel,
  icon,
  iconTone,
  isSelected,
  onPress,
  onLongPress,
  leading,
  trailing,
  footer,
  children,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const [isPressed, setIsPressed] = useState(false);
  const titleText =
    typeof title === 'string' ? (
      <StyledText variant="bodyStrong" numberOfLines={titleLineCount}>
        {title}
      </StyledText>
    ) : (
      title
    );

  return (
    <View
      role={groupLabel ? 'group' : undefined}
      aria-label={groupLabel}
      style={[styles.row, isPressed && styles.pressedRow, isSelected && styles.selectedRow]}
    >
      <View style={styles.mainLine}>
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <Touchable
          aria-label={label}
          onPress={onPress}
          onLongPress={onLongPress}
          onPressIn={() => setIsPressed(true)}
          onPressOut={() => setIsPressed(false)}
          style={[
            styles.pressable,
            Boolean(leading) && styles.afterLeading,
            Boolean(trailing) && styles.beforeTrailing,
            Boolean(footer) && styles.aboveFooter,
          ]}
          {...getToggleStateProps(isSelected)}
        >
          {icon && <RoundIcon name={icon} tone={iconTone} isSelected={isSelected} />}
          <View style={styles.textColumn}>
            {meta ? (
              <View style={styles.titleLine}>
                <View style={styles.title}>{titleText}</View>
                <StyledText variant="caption" color="textSecondary" style={styles.meta}>
                  {meta}
                </StyledText>
              </View>
            ) : (
              titleText
            )}
            {typeof subtitle === 'string'
              ? subtitle !== '' && (
                  <StyledText variant="caption" color="textSecondary" numberOfLines={2}>
                    {subtitle}
                  </StyledText>
                )
              : subtitle}
            {children}
          </View>
        </Touchable>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}
