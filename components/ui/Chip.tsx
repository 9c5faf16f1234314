import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from 'react';
import { type NativeScrollEvent, type StyleProp, View, type ViewStyle } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { formatCount } from '@/utils/items';

import { useStyles } from './Chip.styles';
import { Icon, type IconName } from './Icon';
import { StyledText } from './StyledText';
import { getToggleStateProps } from './toggleState';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  onPress(): void;
  /** Leave undefined for a chip that is an action and not a toggle. */
  isSelected?: boolean;
  count?: number;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  isSelected,
  count,
  icon,
  trailingIcon,
  style,
  ...touchableProps
}: ChipProps): ReactNode {
  const styles = useStyles();
  const isToggle = isSelected !== undefined;
  const labelColor = isToggle ? 'brandText' : 'text';
  const detailColor = isSelected ? 'onBrand' : 'textSecondary';
  const countText = count === undefined ? null : formatCount(count);

  return (
    <Touchable
      aria-label={countText ? `${label}, ${countText}` : label}
      style={[styles.touchArea, style]}
      {...getToggleStateProps(isSelected)}
      {...touchableProps}
    >
      <View style={[styles.pill, isToggle && styles.togglePill, isSelected && styles.selectedPill]}>
        {icon && <Icon name={icon} size="sm" color={isSelected ? 'onBrand' : 'brandText'} />}
        <StyledText
          variant="captionStrong"
          color={isSelected ? 'onBrand' : labelColor}
          style={styles.label}
        >
          {label}
        </StyledText>
        {countText !== null && (
          <StyledText variant="caption" color={detailColor}>
            {countText}
          </StyledText>
        )}
        {trailingIcon && <Icon name={trailingIcon} size="sm" color={detailColor} />}
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  /** The accessible name of the group. */
  label: string;
  /** One line that scrolls sideways, with the page margin. By default the chips wrap. */
  isScrollable?: boolean;
  /** A position in the content that a scrollable row scrolls to its centre. */
  centeredX?: number;
  /** Called while a scrollable row is scrolled to within one width of its end. */
  onEndReached?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ChipRow({
  label,
  isScrollable = false,
  centeredX,
  onEndReached,
  style,
  children,
}: ChipRowProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    if (centeredX === undefined) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, centeredX - width / 2) });
  }, [centeredX, width]);

  function handleScroll({ contentOffset, contentSize }: NativeScrollEvent): void {
    const distanceToEnd = contentSize.width - contentOffset.x - width;
    if (distanceToEnd < width) onEndReached?.();
  }

  return (
    <View role="group" aria-label={label} style={[!isScrollable && styles.wrappingRow, style]}>
      {isScrollable ? (
        // Gesture Handler's scroll view claims a sideways drag before the tab pager can.
        <ScrollView
          ref={scrollViewRef}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          onScroll={(event) => handleScroll(event.nativeEvent)}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollingRow}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}
