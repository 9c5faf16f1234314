type ModifierKey = 'ctrlKey' | 'metaKey' | 'shiftKey';

/** True when any of `modifierKeys` was held. Events from a touch screen carry no modifiers. */
export function hasModifierKey(
  event: { nativeEvent: object },
  modifierKeys: ModifierKey[],
): boolean {
  const modifiers: Partial<Record<ModifierKey, boolean>> = event.nativeEvent ?? event;
  return modifierKeys.some((modifierKey) => modifiers[modifierKey]);
}
