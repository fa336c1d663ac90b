import { skipToken, useQuery } from '@tanstack/react-query';
import type { IsoDate } from '@/domain/common/time';
import type { Call } from '@/domain/contract/client';
import { refOf, type CorrectionInput, type DayChange, type DayPreview, type DayRef } from '@/domain/team/team';
import { api, describeFailure, type Failure } from '@/services/api';

export interface Preview {
  /** Set once the server has found nothing wrong with the change. */
  result: DayPreview | undefined;
  failure: Failure | null;
  loading: boolean;
  retry(): void;
}

function usePreview<Input>(feature: string, call: Call<Input, DayPreview>, input: NoInfer<Input> | undefined): Preview {
  const { data, error, isLoading, refetch } = useQuery({
    queryKey: [feature, 'preview', input],
    queryFn: input ? ({ signal }) => call(input, { signal }) : skipToken,
    gcTime: 0,
    meta: { persist: false },
  });
  const failure = error && describeFailure(error);
  // Losing the connection does not make a result wrong.
  const stands = data !== undefined && (!failure || failure.offline);
  return {
    result: stands ? data : undefined,
    failure: stands ? null : failure,
    loading: isLoading,
    retry: () => void refetch(),
  };
}

export function useCorrectionPreview(day: DayRef, correction: CorrectionInput | undefined): Preview {
  return usePreview('team', api.team.previewCorrection, correction && { ...refOf(day), ...correction });
}

export function useFixPreview(date: IsoDate, change: DayChange | undefined): Preview {
  return usePreview('attendance', api.team.previewFix, change && { date, ...change });
}
