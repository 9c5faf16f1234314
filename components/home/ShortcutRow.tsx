import type { ReactNode } from 'react';

import { Icon, type IconName, Touchable, StyledText } from '@/components/ui';
import { formatCount } from '@/utils/items';

import { useStyles } from './ShortcutRow.styles';

interface ShortcutRowProps {
  icon: IconName;
  title: string;
  count?: number;
  /** The default is for a row that opens another screen. */
  trailingIcon?: IconName;
  onPress(): void;
}

/** A low-emphasis row above one of Home's lists. */
export function ShortcutRow({
  icon,
  title,
  count,
  trailingIcon = 'chevron-forward',
  onPress,
}: ShortcutRowProps): ReactNode {
  const styles = useStyles();
  const countText = count === undefined ? null : formatCount(count);

  return (
    <Touchable
      aria-label={countText ? `${title}, ${countText}` : title}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} color="brandText" />
      <StyledText variant="label" color="textSecondary" style={styles.title}>
        {title}
      </StyledText>
      {countText !== null && (
        <StyledText variant="caption" color="textSecondary">
          {countText}
        </StyledText>
      )}
      <Icon name={trailingIcon} size="sm" color="outline" />
    </Touchable>
  );
}
