import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import { type ReactNode, useState } from 'react';
import { Animated, type LayoutRectangle, View } from 'react-native';

import { Icon, Touchable, StyledText } from '@/components/ui';
import { ITEM_TYPE_DISPLAY } from '@/constants/itemTypes';

import { INDICATOR_WIDTH, useStyles } from './HomeTabBar.styles';

const TAB_ICONS = new Map(
  Object.values(ITEM_TYPE_DISPLAY).map(({ listName, icon }) => [listName as string, icon]),
);

/** Tabs are sized by their labels, so that large text wraps under the icon and is never cut. */
export function HomeTabBar({ state, navigation, position }: MaterialTopTabBarProps): ReactNode {
  const styles = useStyles();
  const [indicatorOffsets, setIndicatorOffsets] = useState<Record<string, number>>({});
  const isMeasured = state.routes.every((route) => route.key in indicatorOffsets);
  const translateX = position.interpolate({
    inputRange: state.routes.map((_, index) => index),
    outputRange: state.routes.map((route) => indicatorOffsets[route.key] ?? 0),
  });

  function handleTabLayout(routeKey: string, { x, width }: LayoutRectangle): void {
    setIndicatorOffsets((offsets) => ({
      ...offsets,
      [routeKey]: x + (width - INDICATOR_WIDTH) / 2,
    }));
  }

  return (
    <View style={styles.bar}>
      <View role="tablist" style={styles.tabList}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'brandText' : 'textSecondary';
          const icon = TAB_ICONS.get(route.name);
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              onLayout={(event) => handleTabLayout(route.key, event.nativeEvent.layout)}
              style={styles.tab}
            >
              {icon && <Icon name={icon} color={color} />}
              <StyledText variant="label" color={color}>
                {route.name}
              </StyledText>
            </Touchable>
          );
        })}
      </View>
      {isMeasured && <Animated.View style={[styles.indicator, { transform: [{ translateX }] }]} />}
    </View>
  );
}
