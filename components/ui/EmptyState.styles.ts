import { defineStyles, RADIUS, SIZE, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => {
  const circle = { borderRadius: RADIUS.full, backgroundColor: colors.brandSoft };
  return {
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      padding: SPACING.xxl,
      paddingBottom: SIZE.floatingButtonClearance + SPACING.xxl,
    },
    illustration: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
    bubble: { ...circle, width: 88, height: 88, alignItems: 'center', justifyContent: 'center' },
    largeDot: {
      ...circle,
      position: 'absolute',
      left: 10,
      bottom: 12,
      width: 16,
      height: 16,
      backgroundColor: colors.highlight,
    },
    smallDot: {
      ...circle,
      position: 'absolute',
      left: 0,
      bottom: 4,
      width: 8,
      height: 8,
      backgroundColor: colors.brand,
    },
    message: { maxWidth: 300 },
    action: { marginTop: SPACING.md },
  };
});
