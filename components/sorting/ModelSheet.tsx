import { type ReactNode, useState } from 'react';

import { ChoiceSheet, TextField } from '@/components/ui';

// The sheet is not virtualized, and an aggregator lists hundreds of models.
const MAX_VISIBLE_MODEL_COUNT = 30;

interface ModelSheetProps {
  isOpen: boolean;
  onClose(): void;
  models: string[];
  selectedModel: string;
  onSelect(model: string): void;
}

export function ModelSheet({ models, selectedModel, ...sheetProps }: ModelSheetProps): ReactNode {
  const [filterText, setFilterText] = useState('');
  const hasFilter = models.length > MAX_VISIBLE_MODEL_COUNT;
  const searchTerm = hasFilter ? filterText.trim().toLowerCase() : '';
  const visibleModels = models
    .filter((model) => model.toLowerCase().includes(searchTerm))
    .slice(0, MAX_VISIBLE_MODEL_COUNT);

  return (
    <ChoiceSheet
      title="Choose a model"
      choices={visibleModels.map((model) => ({ value: model, label: model }))}
      selectedValue={selectedModel}
      footer={
        hasFilter && (
          <TextField
            label="Find a model"
            helperText={`Showing ${visibleModels.length} of ${models.length}`}
            autoCapitalize="none"
            autoCorrect={false}
            value={filterText}
            onChangeText={setFilterText}
          />
        )
      }
      {...sheetProps}
    />
  );
}
