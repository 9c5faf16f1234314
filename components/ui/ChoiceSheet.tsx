import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from './ChoiceSheet.styles';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { StyledText } from './StyledText';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface ChoiceSheetProps<Value> {
  isOpen: boolean;
  /** Also called when a choice is pressed, before `onSelect`. */
  onClose(): void;
  title: string;
  choices: readonly Choice<Value>[];
  selectedValue?: Value;
  onSelect(value: Value): void;
  footer?: ReactNode;
}

export function ChoiceSheet<Value>({
  choices,
  selectedValue,
  onSelect,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactNode {
  const styles = useStyles();

  function selectChoice(value: Value): void {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <Sheet contentStyle={styles.content} {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {choices.map(({ value, label, description }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={label}
              role="radio"
              aria-checked={isSelected}
              feedback="highlight"
              onPress={() => selectChoice(value)}
              style={[styles.choice, isSelected && styles.selectedChoice]}
            >
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                size="lg"
                color={isSelected ? 'brandText' : 'outline'}
              />
              <View style={styles.textColumn}>
                <StyledText variant={isSelected ? 'bodyStrong' : 'body'}>{label}</StyledText>
                {description ? (
                  <StyledText variant="caption" color="textSecondary">
                    {description}
                  </StyledText>
                ) : null}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}
