import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useSettings } from '@/hooks/useSettings';
import type { RootStackParamList } from '@/types/navigation';

import { AboutScreen } from './AboutScreen';
import { AiSettingsScreen } from './AiSettingsScreen';
import { BackupScreen } from './BackupScreen';
import { CaptureDetailScreen } from './CaptureDetailScreen';
import { CrashLogScreen } from './CrashLogScreen';
import { HomeScreen } from './HomeScreen';
import { ImportScreen } from './ImportScreen';
import { JustOneThingScreen } from './JustOneThingScreen';
import { LicensesScreen } from './LicensesScreen';
import { MemoryDetailScreen } from './MemoryDetailScreen';
import { OnboardingScreen } from './OnboardingScreen';
import { ParkedScreen } from './ParkedScreen';
import { ReminderSettingsScreen } from './ReminderSettingsScreen';
import { RestoreScreen } from './RestoreScreen';
import { SearchScreen } from './SearchScreen';
import { SettingsScreen } from './SettingsScreen';
import { SortReviewScreen } from './SortReviewScreen';
import { TaskDetailScreen } from './TaskDetailScreen';
import { TrashScreen } from './TrashScreen';
import { TriageScreen } from './TriageScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Gives each item its own screen instance, so that an editor's state never moves to another item. */
function getItemRouteId({ params }: { params: { id: string } }): string {
  return params.id;
}

export function RootNavigator(): ReactNode {
  const { onboardingCompleted } = useSettings();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {onboardingCompleted ? (
        <Stack.Screen name="Home" component={HomeScreen} />
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {/* The key closes a screen opened from onboarding, so that Home is always the first route. */}
      <Stack.Group navigationKey={onboardingCompleted ? 'home' : 'onboarding'}>
        <Stack.Screen name="TaskDetail" component={TaskDetailScreen} getId={getItemRouteId} />
        <Stack.Screen name="MemoryDetail" component={MemoryDetailScreen} getId={getItemRouteId} />
        <Stack.Screen
          name="SortReview"
          component={SortReviewScreen}
          getId={({ params }) => params.captureId}
        />
        <Stack.Screen name="CaptureDetail" component={CaptureDetailScreen} getId={getItemRouteId} />
        <Stack.Screen name="Triage" component={TriageScreen} />
        <Stack.Screen name="JustOneThing" component={JustOneThingScreen} />
        <Stack.Screen name="Parked" component={ParkedScreen} />
        <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="Trash" component={TrashScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="AiSettings" component={AiSettingsScreen} />
        <Stack.Screen name="ReminderSettings" component={ReminderSettingsScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="CrashLog" component={CrashLogScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
