import { defineStyles, RADIUS, SPACING } from '@/design';

const BUTTON_HEIGHT = 60;

export const useStyles = defineStyles((colors) => ({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  button: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    padding: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  suggestedButton: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
