import { useEffect, useRef, useState } from 'react';

import { LIMITS } from '@/constants/limits';
import { useServices } from '@/contexts/ServicesContext';
import type { Suggestion } from '@/services/suggestions/suggestion';

const DEBOUNCE_MS = 250;

interface LiveSuggestions {
  suggestions: Suggestion[];
  requestSuggestions(text: string): void;
}

/** Suggestions for text that is being typed, computed only after a pause in typing. */
export function useLiveSuggestions(): LiveSuggestions {
  const services = useServices();
  const [suggestions, setSuggestions] = useState<Suggestion[]>([]);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  function requestSuggestions(text: string): void {
    clearTimeout(timerRef.current);
    const timer = setTimeout(() => {
      services.crashLog.runInBackground('suggestions.live', async () => {
        const isTooLong = text.length > LIMITS.maxCaptureLength;
        const result = isTooLong ? [] : await services.suggestions.suggestForText(text);
        if (timerRef.current === timer) setSuggestions(result);
      });
    }, DEBOUNCE_MS);
    timerRef.current = timer;
  }

  return { suggestions, requestSuggestions };
}
