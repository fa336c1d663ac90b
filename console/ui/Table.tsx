import type { ReactElement, ReactNode } from 'react';
import type { PagedList } from '../hooks/usePagedList';
import { Button } from './Button';
import { EmptyState, Loaded, type EmptyStateProps } from './Feedback';

export interface Column<Row> {
  header: string;
  cell(row: Row): ReactNode;
  /** `actions` also hides the header from sight. */
  kind?: 'number' | 'actions';
}

interface TableProps<Row> {
  /** Names the table for screen readers. */
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  rowKey(row: Row, index: number): string | number;
  empty?: EmptyStateProps;
}

export function Table<Row>({ label, columns, rows, rowKey, empty }: TableProps<Row>): ReactElement {
  if (rows.length === 0 && empty) return <EmptyState {...empty} />;
  return (
    <div className="table" role="group" aria-label={`${label} table`} tabIndex={0}>
      <table aria-label={label}>
        <thead>
          <tr>
            {columns.map(({ header, kind }) => (
              <th key={header} scope="col" className={kind}>
                <span className={kind === 'actions' ? 'unseen' : undefined}>{header}</span>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, index) => (
            <tr key={rowKey(row, index)}>
              {columns.map(({ header, kind, cell }) => (
                <td key={header} className={kind}>
                  {cell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

export function Pager({ list }: { list: Omit<PagedList<unknown>, 'query'> }): ReactElement | null {
  const { pageNumber, previous, next } = list;
  if (!previous && !next) return null;
  return (
    <nav className="row end" aria-label="Pages">
      <Button icon="chevron-back" disabled={!previous} onClick={previous} aria-label="Previous page" />
      <span className="muted" aria-live="polite">
        Page {pageNumber}
      </span>
      <Button icon="chevron-forward" disabled={!next} onClick={next} aria-label="Next page" />
    </nav>
  );
}

type PagedTableProps<Row> = Omit<TableProps<Row>, 'rows'> & { list: PagedList<Row> };

/** A list of the API with its loading, empty and failed states and its pages. */
export function PagedTable<Row>({ list, ...table }: PagedTableProps<Row>): ReactElement {
  return (
    <>
      <Loaded query={list.query}>{({ items }) => <Table rows={items} {...table} />}</Loaded>
      <Pager list={list} />
    </>
  );
}
