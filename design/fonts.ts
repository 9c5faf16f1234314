import Ionicons from '@expo/vector-icons/Ionicons';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';

import { FONT_FAMILY } from './typography';

/** Imported by subpath, because each package's index would bundle all of its font files. */
export const FONT_ASSETS = {
  [FONT_FAMILY.regular]: Figtree_400Regular,
  [FONT_FAMILY.semibold]: Figtree_600SemiBold,
  [FONT_FAMILY.bold]: Figtree_700Bold,
  ...Ionicons.font,
};
