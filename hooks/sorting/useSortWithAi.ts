import { useNavigation } from '@react-navigation/native';

import { useShowAiExplainer } from '@/contexts/AiExplainerContext';
import { useServices } from '@/contexts/ServicesContext';
import { useRunAction } from '@/hooks/useRunAction';
import { useSettings } from '@/hooks/useSettings';

function describeQueuedCount(queuedCount: number): string {
  return queuedCount === 0 ? 'Those are ready to review' : `${queuedCount} queued for sorting`;
}

/** "Sort with AI" for a row or a selection. With AI off, it shows the explainer instead. */
export function useSortWithAi(): (captureIds: string[]) => void {
  const { sorting } = useServices();
  const { aiEnabled } = useSettings();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const showAiExplainer = useShowAiExplainer();

  async function sortOrReviewCapture(captureId: string): Promise<void> {
    if ((await sorting.getSortStatus(captureId)) === 'ready') {
      navigation.navigate('SortReview', { captureId });
    } else {
      await sorting.requestSort([captureId]);
    }
  }

  return (captureIds) => {
    const onlyCaptureId = captureIds.length === 1 ? captureIds[0] : undefined;
    if (!aiEnabled) showAiExplainer();
    else if (onlyCaptureId) void runAction(() => sortOrReviewCapture(onlyCaptureId));
    else void runAction(() => sorting.requestSort(captureIds), describeQueuedCount);
  };
}
