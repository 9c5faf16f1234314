import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useStyles } from './Card.styles';
import { Icon } from './Icon';
import { getToggleStateProps } from './toggleState';
import { Touchable } from './Touchable';

interface CardProps {
  /** `sand` is for the user's own words. */
  variant?: 'surface' | 'sand';
  /** Makes the whole card one button, so `children` must then hold no control. */
  onPress?(): void;
  onLongPress?(): void;
  /** The accessible name of a pressable card. Defaults to its text. */
  label?: string;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  variant = 'surface',
  onPress,
  onLongPress,
  label,
  isSelected,
  style,
  children,
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], isSelected && styles.selected, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      onLongPress={onLongPress}
      style={cardStyle}
      {...getToggleStateProps(isSelected)}
    >
      {children}
      {isSelected && (
        <View style={styles.checkMark}>
          <Icon name="checkmark" size="sm" color="onBrand" />
        </View>
      )}
    </Touchable>
  );
}
