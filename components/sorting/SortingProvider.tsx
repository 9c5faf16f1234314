import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui';
import { AiExplainerContext } from '@/contexts/AiExplainerContext';
import { useAutoOpenSortReview } from '@/hooks/sorting/useAutoOpenSortReview';

/** Hosts the "AI is off" explainer and opens finished proposals. Needs a `NavigationContainer`. */
export function SortingProvider({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const [isExplainerOpen, setIsExplainerOpen] = useState(false);
  useAutoOpenSortReview();

  return (
    <AiExplainerContext value={() => setIsExplainerOpen(true)}>
      {children}
      <ConfirmSheet
        isOpen={isExplainerOpen}
        onClose={() => setIsExplainerOpen(false)}
        title="AI is off"
        message="AI can turn a capture into a Task or Memory for you to check. It uses a service you choose, or a model on your own computer. Nothing is sent until you turn it on."
        confirmLabel="Open AI settings"
        cancelLabel="Not now"
        onConfirm={() => navigation.navigate('AiSettings')}
      />
    </AiExplainerContext>
  );
}
