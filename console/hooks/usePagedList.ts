import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useLocation } from 'react-router';
import type { Page } from '@/domain/contract/api';
import type { Call } from '@/domain/contract/client';
import { PAGE_TRAIL, useAddressChange } from './useFilters';
import { useResource } from './useResource';

export interface PagedList<Item, Extra = unknown> {
  query: UseQueryResult<Page<Item> & Extra>;
  pageNumber: number;
  /** Undefined where there is no such page. */
  previous: (() => void) | undefined;
  next: (() => void) | undefined;
}

/** A list of the API, one page at a time, which is kept in the address. Another input starts it again from the first page. */
export function usePagedList<Input extends { cursor?: string }, Data extends Page<unknown>>(
  call: Call<Input, Data>,
  input: NoInfer<Input>,
  options?: { refetchInterval?: number },
): PagedList<Data['items'][number], Data> {
  const list = JSON.stringify([call.route.path, input]);
  const { search } = useLocation();
  const change = useAddressChange();
  const trail = new URLSearchParams(search).getAll(PAGE_TRAIL);
  const [addressed, setAddressed] = useState({ search, list });
  if (addressed.search !== search) setAddressed({ search, list });
  const cursors = addressed.search === search && addressed.list !== list ? [] : trail;
  const query = useResource(
    call,
    { ...input, cursor: cursors.at(-1) },
    { ...options, placeholderData: keepPreviousData },
  );
  const page = query.isPlaceholderData ? undefined : query.data;
  const turnTo = (next: string[]): void => change({ [PAGE_TRAIL]: next });

  // A later page is empty once its last row has been dealt with.
  const rightTrail = page?.items.length === 0 ? cursors.slice(0, -1) : cursors;
  useEffect(() => {
    if (rightTrail.length < trail.length) turnTo(rightTrail);
  });

  const nextCursor = page?.nextCursor;
  return {
    query,
    pageNumber: cursors.length + 1,
    previous: cursors.length > 0 ? () => turnTo(cursors.slice(0, -1)) : undefined,
    next: nextCursor ? () => turnTo([...cursors, nextCursor]) : undefined,
  };
}
