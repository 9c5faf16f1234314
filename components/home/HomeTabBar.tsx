import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import { type ReactNode, useState } from 'react';
import { Animated, type LayoutRectangle, View } from 'react-native';

import { Icon, Touchable, StyledText } from '@/components/ui';
import { ITEM_TYPE_DISPLAY } from '@/constants/itemTypes';

import { INDICATOR_MARGIN, INDICATOR_WIDTH, useStyles } from './HomeTabBar.styles';

const TAB_ICONS = new Map(
  Object.values(ITEM_TYPE_DISPLAY).map(({ listName, icon }) => [listName as string, icon]),
);

interface TabIndicatorProps extends Pick<MaterialTopTabBarProps, 'position'> {
  tabLayouts: LayoutRectangle[];
}

/** Sized with `scaleX`, because the native driver cannot animate `width`. */
function TabIndicator({ position, tabLayouts }: TabIndicatorProps): ReactNode {
  const styles = useStyles();
  const inputRange = tabLayouts.map((_, index) => index);
  const translateX = position.interpolate({
    inputRange,
    outputRange: tabLayouts.map(({ x, width }) => x + (width - INDICATOR_WIDTH) / 2),
  });
  const scaleX = position.interpolate({
    inputRange,
    outputRange: tabLayouts.map(({ width }) => (width - 2 * INDICATOR_MARGIN) / INDICATOR_WIDTH),
  });
  return <Animated.View style={[styles.indicator, { transform: [{ translateX }, { scaleX }] }]} />;
}

/** Tabs are sized by their labels, so that large text wraps under the icon and is never cut. */
export function HomeTabBar({ state, navigation, position }: MaterialTopTabBarProps): ReactNode {
  const styles = useStyles();
  const [tabLayouts, setTabLayouts] = useState<Record<string, LayoutRectangle>>({});
  const measuredLayouts = state.routes.flatMap((route) => tabLayouts[route.key] ?? []);

  function handleTabLayout(routeKey: string, layout: LayoutRectangle): void {
    setTabLayouts((layouts) => ({ ...layouts, [routeKey]: layout }));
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
      {measuredLayouts.length === state.routes.length && (
        <TabIndicator position={position} tabLayouts={measuredLayouts} />
      )}
    </View>
  );
}
