import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export const AiExplainerContext = createContext<(() => void) | null>(null);

/** The returned function opens the sheet that says AI is off and links to its settings. */
export function useShowAiExplainer(): () => void {
  return useRequiredContext(AiExplainerContext, 'SortingProvider');
}
