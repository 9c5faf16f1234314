import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CaptureButton } from '@/components/home/CaptureButton';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HomePrompts } from '@/components/home/HomePrompts';
import { HomeTabBar } from '@/components/home/HomeTabBar';
import { FocusScope } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useUiActions } from '@/contexts/UiContext';
import { useToday } from '@/hooks/useClock';
import { useStyles } from '@/styles/home.styles';
import type { HomeTabParamList } from '@/types/navigation';
import { addForegroundListener } from '@/utils/lifecycle';

import { InboxScreen } from './InboxScreen';
import { MemoriesScreen } from './MemoriesScreen';
import { TasksScreen } from './TasksScreen';

const Tabs = createMaterialTopTabNavigator<HomeTabParamList>();

/** The pager keeps every tab mounted, so the ones off screen must not take focus. */
function TabPanel({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    <FocusScope
      role="tabpanel"
      aria-label={name}
      isActive={isFocused}
      restoresFocus={false}
      style={styles.fill}
    >
      {children}
    </FocusScope>
  );
}

export function HomeScreen(): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const { setHomeFocused, resetClosedHomePrompt } = useUiActions();
  const { lifecycle } = useServices().platform;
  const today = useToday();

  // A visit starts on a return to the foreground and on a new day.
  useEffect(() => {
    resetClosedHomePrompt();
    return addForegroundListener(lifecycle, resetClosedHomePrompt);
  }, [lifecycle, today, resetClosedHomePrompt]);

  useEffect(() => {
    setHomeFocused(isFocused);
    return () => setHomeFocused(false);
  }, [isFocused, setHomeFocused]);

  return (
    <View style={styles.fill}>
      <HomeHeader />
      <Tabs.Navigator
        keyboardDismissMode="none"
        tabBar={(tabBarProps) => (
          <>
            <HomeTabBar {...tabBarProps} />
            <HomePrompts />
          </>
        )}
        screenLayout={({ route, children }) => <TabPanel name={route.name}>{children}</TabPanel>}
        screenOptions={{ lazy: true, animationEnabled: !isMotionReduced }}
      >
        <Tabs.Screen name="Inbox" component={InboxScreen} />
        <Tabs.Screen name="Tasks" component={TasksScreen} />
        <Tabs.Screen name="Memories" component={MemoriesScreen} />
      </Tabs.Navigator>
      <CaptureButton />
    </View>
  );
}
