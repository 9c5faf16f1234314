import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useRunAction } from '@/hooks/useRunAction';
import { useSettings } from '@/hooks/useSettings';
import {
  type AiConnectionErrors,
  type AiConnectionInput,
  getConnectionErrors,
} from '@/services/ai/connectionInput';

export interface AiConnectionForm {
  input: AiConnectionInput;
  errors: AiConnectionErrors;
  hasStoredKey: boolean;
  changeField(field: keyof AiConnectionInput, value: string): void;
  /** Saves `input` with `patch` applied. Resolves to false when it is invalid or the write fails. */
  saveInput(patch?: Partial<AiConnectionInput>): Promise<boolean>;
  deleteStoredKey(): Promise<void>;
}

/** Never saves while the user types, because a half-typed address could receive a capture. */
export function useAiConnectionForm(): AiConnectionForm {
  const { ai } = useServices();
  const { aiBaseUrl, aiModel } = useSettings();
  const runAction = useRunAction();
  const [input, setInput] = useState({ address: aiBaseUrl, model: aiModel, apiKey: '' });
  const [errors, setErrors] = useState<AiConnectionErrors>({});
  const storedKeyQuery = useQuery({ queryKey: ['hasApiKey', aiBaseUrl], queryFn: ai.hasApiKey });

  const hasUnsavedChanges =
    input.address.trim() !== aiBaseUrl || input.model.trim() !== aiModel || input.apiKey !== '';

  // Back does not blur the focused field.
  const saveOnUnmount = useEffectEvent(() => {
    if (hasUnsavedChanges) void runAction(() => ai.saveConnection(input));
  });
  useEffect(() => () => saveOnUnmount(), []);

  return {
    input,
    errors,
    hasStoredKey: storedKeyQuery.data ?? false,

    changeField(field, value) {
      setInput((previous) => ({ ...previous, [field]: value }));
      setErrors((previous) => ({ ...previous, [field]: undefined }));
    },

    async saveInput(patch) {
      const patchedInput = { ...input, ...patch };
      const inputErrors = getConnectionErrors(patchedInput);
      setErrors(inputErrors);
      if (inputErrors.address || inputErrors.apiKey) return false;
      if (!(await runAction(() => ai.saveConnection(patchedInput)))) return false;
      // A key left in the field would be stored again for the next address that is typed.
      if (input.apiKey) setInput((previous) => ({ ...previous, apiKey: '' }));
      await storedKeyQuery.refetch();
      return true;
    },

    async deleteStoredKey() {
      await runAction(ai.deleteApiKey, 'Key removed');
      await storedKeyQuery.refetch();
    },
  };
}
