import type { ReactElement } from 'react';

export interface RowsProps<Item> {
  items: Item[];
  keyOf(item: Item): string;
  /** While it stays the same function, a row is drawn again only when its item changes. */
  renderItem(item: Item): ReactElement;
  header: ReactElement;
  footer: ReactElement | null;
  onNearEnd(): void;
  /** For pull to refresh. */
  refetch(): Promise<unknown>;
}
