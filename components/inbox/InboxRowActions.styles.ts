import { defineStyles, SIZE, SPACING } from '@/design';

const ICON_COLUMN_WIDTH = SIZE.roundIcon + SPACING.md;

export const useStyles = defineStyles(() => ({
  // Short of room, the line first gives up its indent, and then the icons take their own line.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginStart: -ICON_COLUMN_WIDTH,
  },
  indent: { flexGrow: 1, maxWidth: ICON_COLUMN_WIDTH },
  typeButton: { marginEnd: SPACING.sm },
  icons: { flexDirection: 'row', marginStart: 'auto' },
}));
