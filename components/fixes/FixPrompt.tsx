import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useToast } from '@/contexts/FeedbackContext';
import { describeGap, type DayGap } from '@/domain/team/gaps';
import { useDismissGaps } from '@/hooks/useFixes';
import { describeFailure } from '@/services/api';

/** Asks about the latest recent day that lacks hours. */
export function FixPrompt({ gaps = [] }: { gaps: DayGap[] | undefined }): ReactElement | null {
  const [toast, dismissal] = [useToast(), useDismissGaps()];
  const [latest, ...earlier] = gaps;
  if (!latest) return null;
  const dismiss = (days: DayGap[]): void =>
    dismissal.mutate(
      { dates: days.map(({ date }) => date) },
      { onError: (error) => toast(describeFailure(error).message, { tone: 'bad' }) },
    );
  return (
    <Banner
      tone="warning"
      {...describeGap(latest, earlier.length)}
      actions={[
        { label: 'Ask for a fix', onPress: () => router.navigate(`/history/${latest.date}?fix=1`) },
        { label: 'Dismiss', onPress: () => dismiss([latest]) },
        ...(earlier.length > 0 ? [{ label: 'Dismiss all', onPress: () => dismiss(gaps) }] : []),
      ]}
    />
  );
}
