import { defineStyles, RADIUS, SIZE, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  container: { gap: SPACING.xs },
  // The caret and the border show focus, so the default outline is removed.
  input: { color: colors.text, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { textAlignVertical: 'top' },
  outlined: {
    minHeight: SIZE.touchTarget,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.danger },
}));
