import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { SortReviewForm } from '@/components/sorting/SortReviewForm';
import { EmptyState, ErrorState, LoadingState, Screen } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import type { RootScreenProps } from '@/types/navigation';

export function SortReviewScreen({ route, navigation }: RootScreenProps<'SortReview'>): ReactNode {
  const { captureId } = route.params;
  const { review } = useServices();
  // Read once, not after every commit: from then on the form owns the proposal.
  const reviewQuery = useQuery({
    queryKey: ['sortReview', route.key, captureId],
    queryFn: () => review.loadReview(captureId),
    staleTime: Infinity,
  });

  if (reviewQuery.data) return <SortReviewForm key={captureId} review={reviewQuery.data} />;

  return (
    <Screen title="Sort Review" isScrollable={false}>
      {reviewQuery.isPending && <LoadingState />}
      {reviewQuery.isError && <ErrorState onRetry={() => void reviewQuery.refetch()} />}
      {reviewQuery.isSuccess && (
        <EmptyState
          icon="checkmark-done-outline"
          title="Nothing to review"
          message="This capture has already left the Inbox."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
