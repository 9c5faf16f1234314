import { type ReactNode, useState } from 'react';

import { type Choice, ChoiceSheet, type IconName, SettingsRow } from '@/components/ui';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  description?: string;
  isDisabled?: boolean;
  value: Value;
  options: readonly Value[];
  getLabel(value: Value): string;
  getDescription?(value: Value): string | undefined;
  onChange(value: Value): void;
}

/** A row for a `SettingsGroup` that shows `value` and opens a sheet of `options`. */
export function ChoiceRow<Value>({
  value,
  options,
  getLabel,
  getDescription,
  onChange,
  ...rowProps
}: ChoiceRowProps<Value>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const choices = options.map((option): Choice<Value> => ({
    value: option,
    label: getLabel(option),
    description: getDescription?.(option),
  }));

  return (
    <>
      <SettingsRow {...rowProps} value={getLabel(value)} onPress={() => setIsSheetOpen(true)} />
      <ChoiceSheet
        isOpen={isSheetOpen}
        title={rowProps.title}
        choices={choices}
        selectedValue={value}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
