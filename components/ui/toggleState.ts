interface ToggleStateProps {
  'aria-pressed'?: boolean;
  accessibilityState?: { selected: boolean };
}

/** State of a toggle button. Android has no `aria-pressed`, so TalkBack reads `selected`. */
export function getToggleStateProps(isSelected: boolean | undefined): ToggleStateProps {
  if (isSelected === undefined) return {};
  return { 'aria-pressed': isSelected, accessibilityState: { selected: isSelected } };
}
