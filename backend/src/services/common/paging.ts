import type { CountedPage } from '@/domain/contract/api';

/** `cursor` counts the rows that earlier pages held. */
export interface Paging {
  cursor: number;
  limit: number;
}

export function pageOf<Item>(items: Item[], { cursor }: Paging, total: number): CountedPage<Item> {
  const next = cursor + items.length;
  return { items, nextCursor: items.length > 0 && next < total ? String(next) : null, total };
}
