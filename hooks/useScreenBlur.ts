import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

/** Calls `onBlur` when the enclosing screen loses focus. No-op outside a screen. */
export function useScreenBlur(onBlur: () => void): void {
  const navigation = use(NavigationContext);
  const handleBlur = useEffectEvent(onBlur);
  useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation]);
}
