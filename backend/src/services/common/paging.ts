import type { Page } from '@/domain/contract/api';

/** `cursor` counts the rows that earlier pages held. */
export interface Paging {
  cursor: number;
  limit: number;
}

export function pageOf<Item>(items: Item[], { cursor }: Paging, total: number): Page<Item> & { total: number } {
  const next = cursor + items.length;
  return { items, nextCursor: items.length > 0 && next < total ? String(next) : null, total };
}
