export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADIUS = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;

export const ICON_SIZE = { xs: 12, sm: 16, md: 20, lg: 24, xl: 32 } as const;

const FLOATING_BUTTON_SIZE = 56;

export const SIZE = {
  touchTarget: 48,
  chip: 30,
  smallButton: 34,
  searchPill: 40,
  roundIcon: 40,
  header: 60,
  floatingButton: FLOATING_BUTTON_SIZE,
  /** Space above the bottom inset that the floating button occupies, with its margins. */
  floatingButtonClearance: FLOATING_BUTTON_SIZE + SPACING.xl + SPACING.md,
} as const;

export const OPACITY = { pressed: 0.6, disabled: 0.45 } as const;

export const DURATION_MS = { fast: 150, normal: 220 } as const;
