import { defineStyles, SIZE, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  row: {
    minHeight: SIZE.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  selecting: { backgroundColor: colors.brand },
}));
