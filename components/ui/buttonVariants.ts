import type { ColorToken } from '@/design';

export type ButtonVariant =
  'primary' | 'tonal' | 'neutral' | 'danger' | 'text' | 'plain' | 'dangerText';

export const BUTTON_VARIANTS: Record<
  ButtonVariant,
  { background?: ColorToken; foreground: ColorToken }
> = {
  primary: { background: 'brand', foreground: 'onBrand' },
  tonal: { background: 'brandSoft', foreground: 'brandText' },
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  danger: { background: 'dangerSoft', foreground: 'dangerText' },
  text: { foreground: 'brandText' },
  plain: { foreground: 'textSecondary' },
  dangerText: { foreground: 'dangerText' },
};
