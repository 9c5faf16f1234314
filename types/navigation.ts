import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { TrashFilter } from './items';

export type HomeTabParamList = {
  Inbox: undefined;
  Tasks: undefined;
  Memories: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
  CaptureDetail: { id: string };
  TaskDetail: { id: string };
  MemoryDetail: { id: string };
  SortReview: { captureId: string };
  Triage: undefined;
  JustOneThing: undefined;
  Parked: undefined;
  Search: { query: string } | undefined;
  /** With parameters, lists only the trashed items that match the search. */
  Trash: { query: string; filter: TrashFilter } | undefined;
  Settings: undefined;
  AiSettings: undefined;
  ReminderSettings: undefined;
  Backup: undefined;
  Restore: undefined;
  Import: undefined;
  CrashLog: undefined;
  About: undefined;
  Licenses: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types `useNavigation` by declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
