import { defineStyles, TEXT_STYLES } from '@/design';

export const useStyles = defineStyles(() => ({
  ...TEXT_STYLES,
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
}));
