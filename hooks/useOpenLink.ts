import { Linking } from 'react-native';

import { useToast } from './useToast';

/** The returned function opens a URL from `findLinks` in the app that handles it. */
export function useOpenLink(): (url: string) => void {
  const showToast = useToast();
  return (url) => {
    Linking.openURL(url).catch(() =>
      showToast({ message: 'No app on this phone can open that link.', isError: true }),
    );
  };
}
