import { buildCellDividerStyle, defineStyles, SIZE, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  row: {
    backgroundColor: colors.surface,
    ...buildCellDividerStyle(colors),
  },
  pressedRow: { backgroundColor: colors.surfaceMuted },
  selectedRow: { backgroundColor: colors.brandSoft },
  // `leading` and `trailing` keep their position however many lines the text has.
  mainLine: { flexDirection: 'row', alignItems: 'flex-start' },
  pressable: {
    flex: 1,
    minHeight: SIZE.touchTarget + SPACING.sm,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    outlineOffset: -2,
  },
  afterLeading: { minHeight: SIZE.touchTarget, paddingStart: SPACING.sm },
  beforeTrailing: { paddingEnd: SPACING.xs },
  aboveFooter: { paddingBottom: SPACING.xxs },
  // Centres a 48 px control on the column of round icons.
  leading: { paddingStart: SPACING.md },
  trailing: { flexDirection: 'row', paddingTop: SPACING.sm, paddingEnd: SPACING.xs },
  textColumn: { flex: 1, justifyContent: 'center', gap: SPACING.xxs },
  // With large text, `meta` moves under the title.
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '62%' },
  meta: { paddingTop: SPACING.xxs },
  footer: {
    paddingStart: SPACING.lg + SIZE.roundIcon + SPACING.md,
    paddingEnd: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
}));
