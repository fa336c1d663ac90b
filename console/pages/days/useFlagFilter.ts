import { usableFilter } from '@/domain/team/flaggedList';
import type { FlagFilter } from '@/domain/team/team';
import { useFilters } from '../../hooks/useFilters';

type TypedFilter = Record<keyof FlagFilter, string>;

export function useFlagFilter(): { filter: FlagFilter; change(changes: Partial<TypedFilter>): void } {
  const [typed, change] = useFilters({ flag: '', from: '', to: '' });
  return { filter: usableFilter(typed), change };
}
