import { BACKDROP_COLOR, defineStyles, RADIUS } from '@/design';

export const HANDLE_AREA_HEIGHT = 24;

export const useStyles = defineStyles((colors) => ({
  fill: { position: 'absolute', inset: 0 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  dismissArea: { outlineStyle: 'solid', outlineWidth: 0 },
  backdrop: { backgroundColor: BACKDROP_COLOR },
  // Fills the gap under the sheet while the keyboard slides in or out.
  keyboardUnderlay: { marginTop: 'auto', backgroundColor: colors.surface },
  sheet: {
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.surface,
  },
  // When even the header and footer do not fit above the keyboard, the footer stays visible.
  content: { justifyContent: 'flex-end' },
  handleArea: { height: HANDLE_AREA_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 40, height: 4, borderRadius: RADIUS.full, backgroundColor: colors.borderStrong },
}));
