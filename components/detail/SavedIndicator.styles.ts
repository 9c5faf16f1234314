import { defineStyles, SPACING } from '@/design';

// Holds the badge at 200% text.
const CONTAINER_HEIGHT = 32;
// Less than the space below the header's icons.
const HEADER_OVERLAP = SPACING.sm;

export const useStyles = defineStyles(() => ({
  // The margins cancel the height. With a height of 0, TalkBack would treat the badge as hidden.
  container: {
    height: CONTAINER_HEIGHT,
    marginTop: -HEADER_OVERLAP,
    marginBottom: HEADER_OVERLAP - CONTAINER_HEIGHT,
    marginEnd: SPACING.sm,
    alignSelf: 'flex-end',
    zIndex: 1,
    pointerEvents: 'none',
  },
}));
