import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { Page } from '@/domain/contract/api';
import type { Call } from '@/domain/contract/client';
import { useResource } from './useResource';

export interface PagedList<Item, Extra = unknown> {
  query: UseQueryResult<Page<Item> & Extra>;
  pageNumber: number;
  /** Undefined where there is no such page. */
  previous: (() => void) | undefined;
  next: (() => void) | undefined;
}

/** A list of the API, one page at a time. Another input starts it again from the first page. */
export function usePagedList<Input extends { cursor?: string }, Data extends Page<unknown>>(
  call: Call<Input, Data>,
  input: NoInfer<Input>,
): PagedList<Data['items'][number], Data> {
  const list = JSON.stringify([call.route.path, input]);
  const [trail, setTrail] = useState({ list, cursors: [] as string[] });
  if (trail.list !== list) setTrail({ list, cursors: [] });
  const cursors = trail.list === list ? trail.cursors : [];
  const query = useResource(call, { ...input, cursor: cursors.at(-1) }, { placeholderData: keepPreviousData });
  const previous = cursors.length > 0 ? () => setTrail({ list, cursors: cursors.slice(0, -1) }) : undefined;
  const page = query.isPlaceholderData ? undefined : query.data;
  // The last row of a later page has just been dealt with.
  if (page?.items.length === 0) previous?.();

  const nextCursor = page?.nextCursor;
  return {
    query,
    pageNumber: cursors.length + 1,
    previous,
    next: nextCursor ? () => setTrail({ list, cursors: [...cursors, nextCursor] }) : undefined,
  };
}
