import { defineStyles, RADIUS, SIZE, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  frame: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  inputContainer: { flexGrow: 1, flexBasis: 2 * SIZE.touchTarget, paddingStart: SPACING.xs },
  input: { minHeight: SIZE.touchTarget },
  completions: { marginHorizontal: -SPACING.lg },
  error: { paddingTop: SPACING.xs },
}));
