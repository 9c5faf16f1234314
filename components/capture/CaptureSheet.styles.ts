import { defineStyles, SIZE, SPACING, TEXT_STYLES } from '@/design';

export const ROUND_BUTTON_SIZE = 50;
const PILL_HEIGHT = 52;
/** Leaves room for the keyboard on a screen that is 640 dp high. */
const MAX_PILL_HEIGHT = 140;

export const useStyles = defineStyles((colors) => ({
  content: { paddingVertical: 0 },
  // As high as a chip's touch area, so the sheet does not move when a suggestion appears.
  preview: { minHeight: SIZE.touchTarget, alignItems: 'flex-start', justifyContent: 'center' },
  chip: { maxWidth: '100%' },
  composer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    marginTop: -SPACING.sm,
  },
  pill: {
    flex: 1,
    borderRadius: PILL_HEIGHT / 2,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  input: {
    minHeight: PILL_HEIGHT,
    maxHeight: MAX_PILL_HEIGHT,
    paddingHorizontal: SPACING.xl,
    paddingVertical: (PILL_HEIGHT - TEXT_STYLES.body.lineHeight) / 2,
  },
  roundButton: { height: PILL_HEIGHT },
}));
