import { useCallback, useEffect, useState } from 'react';
import { useNavigate, useSearchParams } from 'react-router';
import { TYPING_PAUSE_MS } from './useDebounced';
import type { FieldBinding } from './useForm';

/** Holds the cursor of each page that was turned. */
export const PAGE_TRAIL = 'after';

/** Changes some values in the address and keeps the rest, without a step in the history. Empty ones are dropped. */
export function useAddressChange(): (changes: Record<string, string | string[] | undefined>) => void {
  const navigate = useNavigate();
  return useCallback(
    (changes) => {
      const address = new URLSearchParams(window.location.search);
      for (const [name, values] of Object.entries(changes)) {
        address.delete(name);
        for (const value of [values].flat()) if (value) address.append(name, value);
      }
      void navigate({ search: `?${address}` }, { replace: true, preventScrollReset: true });
    },
    [navigate],
  );
}

type Filters<Name extends string> = Record<Name, string>;

/** A list's filters, kept in the address so that Back and a reload return to them. A change goes to the first page. */
export function useFilters<Name extends string>(
  defaults: Filters<Name>,
): [Filters<Name>, (changes: Partial<Filters<Name>>) => void] {
  const [address] = useSearchParams();
  const change = useAddressChange();
  const values = Object.entries<string>(defaults).map(([name, value]) => [name, address.get(name) ?? value]);
  const filter = useCallback((changes: Partial<Filters<Name>>) => change({ ...changes, [PAGE_TRAIL]: [] }), [change]);
  return [Object.fromEntries(values) as Filters<Name>, filter];
}

/** The filter `search`. It follows `searchBox`, the props of a SearchBox, at each pause in typing. */
export function useSearch(): { search: string | undefined; searchBox: FieldBinding<string> } {
  const [{ search }, filter] = useFilters({ search: '' });
  const [typed, setTyped] = useState<string | null>(null);
  if (typed === search) setTyped(null);
  useEffect(() => {
    if (typed === null) return;
    const timer = setTimeout(() => filter({ search: typed }), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, filter]);
  return { search: search.trim() || undefined, searchBox: { value: typed ?? search, onChange: setTyped } };
}
