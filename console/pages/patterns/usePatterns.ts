import type { WorkPattern } from '@/domain/schedule/patterns';
import { api } from '../../api/client';
import { useResource } from '../../hooks/useResource';
import type { Option } from '../../ui/Fields';

/** The choice that the API calls null. */
export const COMPANY_HOURS = { value: 'company', label: 'The company’s hours' };

export const toPatternId = (value: string): string | null => (value === COMPANY_HOURS.value ? null : value);

/** Archived ones too. */
export function usePatterns(): WorkPattern[] {
  return useResource(api.schedule.patterns, undefined).data?.items ?? [];
}

export function patternOptions(patterns: WorkPattern[]): Option<string>[] {
  const live = patterns.filter(({ archived }) => !archived);
  return [...live.map(({ id, name }) => ({ value: id, label: name })), COMPANY_HOURS];
}

export function patternName(patterns: WorkPattern[], patternId: string | null): string {
  return patternId ? (patterns.find(({ id }) => id === patternId)?.name ?? '') : COMPANY_HOURS.label;
}
