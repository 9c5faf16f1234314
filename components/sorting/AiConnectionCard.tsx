import { useMutation } from '@tanstack/react-query';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Banner, Button, Card, GroupHeading, TextField } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useAiConnectionForm } from '@/hooks/sorting/useAiConnectionForm';
import type { AiConnectionInput } from '@/services/ai/connectionInput';

import { useStyles } from './AiConnectionCard.styles';
import { AiErrorBanner } from './AiErrorBanner';
import { ModelSheet } from './ModelSheet';

export function AiConnectionCard(): ReactNode {
  const styles = useStyles();
  const { ai } = useServices();
  const form = useAiConnectionForm();
  const [isModelSheetOpen, setIsModelSheetOpen] = useState(false);
  const connectionTest = useMutation({ mutationFn: ai.testConnection });
  const modelList = useMutation({ mutationFn: ai.listModels });

  function getFieldProps(
    field: keyof AiConnectionInput,
  ): Omit<ComponentProps<typeof TextField>, 'label'> {
    return {
      value: form.input[field],
      errorMessage: form.errors[field],
      autoCapitalize: 'none',
      autoComplete: 'off',
      autoCorrect: false,
      onBlur: () => void form.saveInput(),
      onChangeText: (value) => changeField(field, value),
    };
  }

  function changeField(field: keyof AiConnectionInput, value: string): void {
    connectionTest.reset();
    modelList.reset();
    form.changeField(field, value);
  }

  async function listModels(): Promise<void> {
    if (!(await form.saveInput())) return;
    modelList.mutate(undefined, { onSuccess: (models) => setIsModelSheetOpen(models.length > 0) });
  }

  function selectModel(model: string): void {
    changeField('model', model);
    void form.saveInput({ model });
  }

  async function testConnection(): Promise<void> {
    Keyboard.dismiss();
    if (await form.saveInput()) connectionTest.mutate();
  }

  return (
    <View style={styles.section}>
      <GroupHeading title="Server" style={styles.header} />
      <Card style={styles.card}>
        <TextField
          label="Address"
          placeholder="https://example.com/v1"
          helperText="Any OpenAI-compatible service, or your own computer."
          inputMode="url"
          {...getFieldProps('address')}
        />
        <View>
          <TextField
            label="Key"
            placeholder={form.hasStoredKey ? 'Saved for this address' : 'If the server needs one'}
            helperText="Stored securely on this phone. Never in a backup."
            secureTextEntry
            {...getFieldProps('apiKey')}
          />
          {form.hasStoredKey && (
            <Button
              label="Remove key"
              variant="text"
              size="small"
              style={styles.fieldAction}
              onPress={() => void form.deleteStoredKey()}
            />
          )}
        </View>
        <View>
          <TextField label="Model" placeholder="Model name" {...getFieldProps('model')} />
          <Button
            label="List models"
            variant="text"
            size="small"
            isBusy={modelList.isPending}
            style={styles.fieldAction}
            onPress={() => void listModels()}
          />
          {modelList.isError && (
            <AiErrorBanner title="Couldn't list the models" error={modelList.error} />
          )}
          {modelList.data?.length === 0 && (
            <Banner tone="info" message="This server lists no models. Type the name instead." />
          )}
        </View>
        {connectionTest.isError && (
          <AiErrorBanner title="The test didn't pass" error={connectionTest.error} />
        )}
        {connectionTest.isSuccess && (
          <Banner
            tone="success"
            icon="checkmark-circle-outline"
            title="Connected"
            message="The model sorted a sample sentence."
          />
        )}
        <Button
          label="Test connection"
          isBusy={connectionTest.isPending}
          onPress={() => void testConnection()}
        />
      </Card>
      <ModelSheet
        isOpen={isModelSheetOpen}
        onClose={() => setIsModelSheetOpen(false)}
        models={modelList.data ?? []}
        selectedModel={form.input.model}
        onSelect={selectModel}
      />
    </View>
  );
}
