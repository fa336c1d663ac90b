import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { SkeletonCards } from '@/components/ui/Skeleton';
import type { IsoDate } from '@/domain/common/time';
import type { Preview } from '@/hooks/useDayPreview';
import { BeforeAndAfter } from './BeforeAndAfter';

/** The day that a change would give, or why it cannot be made. */
export function ChangePreview({ preview, date }: { preview: Preview; date: IsoDate }): ReactElement | null {
  const { result, failure, loading, retry } = preview;
  if (result) return <BeforeAndAfter {...result} date={date} />;
  if (!failure) return loading ? <SkeletonCards count={1} /> : null;
  const refused = failure.status !== null && failure.status < 500;
  return (
    <Banner tone="bad" message={failure.message} actions={refused ? [] : [{ label: 'Try again', onPress: retry }]} />
  );
}
