import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Touchable } from '@/components/ui';

import { useStyles } from './Checkbox.styles';

interface CheckboxProps {
  /** The accessible name. */
  label: string;
  isChecked: boolean;
  onToggle(): void;
  /** A task's box is round and a step's is square. */
  shape?: 'round' | 'square';
}

export function Checkbox({
  label,
  isChecked,
  onToggle,
  shape = 'round',
}: CheckboxProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onToggle}
      style={styles.touchArea}
    >
      <View style={[styles.box, styles[shape], isChecked && styles.checkedBox]}>
        {isChecked && <Icon name="checkmark" size="sm" color="onBrand" />}
      </View>
    </Touchable>
  );
}
