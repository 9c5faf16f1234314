import { jest } from '@jest/globals';
import type * as Navigation from '@react-navigation/native';

const actualNavigation = jest.requireActual<typeof Navigation>('@react-navigation/native');

export const navigationRef = actualNavigation.createNavigationContainerRef();

/** Replaces the library's hook, so that tests can read the state of the app's navigator. */
export const useNavigationContainerRef = () => navigationRef;
