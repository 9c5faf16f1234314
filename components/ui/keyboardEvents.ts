type ModifierKey = 'ctrlKey' | 'metaKey' | 'shiftKey';

/** True when any of `modifierKeys` was held. Events from a touch screen carry no modifiers. */
export function hasModifierKey(
  event: { nativeEvent: object },
  modifierKeys: ModifierKey[],
): boolean {
  // A press made with Enter on a non-button role passes the key event itself, unwrapped.
  const modifiers: Partial<Record<ModifierKey, boolean>> = event.nativeEvent ?? event;
  return modifierKeys.some((modifierKey) => modifiers[modifierKey]);
}
