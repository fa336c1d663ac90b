import { useState, type ReactElement } from 'react';
import {
  COLUMN_LABELS,
  DATE_COLUMNS,
  FILE_COLUMNS,
  MAX_NAME_PARTS,
  REQUIRED_COLUMNS,
  SHARED_COLUMNS,
  type ColumnChoice,
  type FileColumn,
  type FileLayout,
} from '@/domain/import/employeeFile';
import { Button, Table, type Column } from '../../ui';
import './import.css';

interface ColumnMatcherProps {
  headings: FileLayout['headings'];
  initial: ColumnChoice;
  onDone(choice: ColumnChoice): void;
}

interface PickerProps {
  column: FileColumn;
  headings: FileLayout['headings'];
  chosen: string[];
  onChange(chosen: string[]): void;
}

/** A name may be spread over columns, so it always offers one more. */
function HeadingPicker({ column, headings, chosen, onChange }: PickerProps): ReactElement {
  const places = [...chosen, ''].slice(0, column === 'fullName' ? MAX_NAME_PARTS : 1);
  return (
    <div className="heading-picker">
      {places.map((value, place) => (
        <select
          key={place}
          aria-label={`Column for ${COLUMN_LABELS[column]}${place > 0 ? `, part ${place + 1}` : ''}`}
          value={value}
          onChange={(event) => onChange(places.with(place, event.target.value).filter(Boolean))}
        >
          <option value="">{place > 0 ? 'No further part' : 'Not in the file'}</option>
          {headings.map(({ name }) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      ))}
    </div>
  );
}

export function ColumnMatcher({ headings, initial, onDone }: ColumnMatcherProps): ReactElement {
  const [matches, setMatches] = useState(initial.columns);
  const [values, setValues] = useState(initial.values);
  const chosenFor = (column: FileColumn): string[] => matches[column] ?? [];
  const lacking = SHARED_COLUMNS.filter((column) => chosenFor(column).length === 0);

  function contentOf(column: FileColumn): ReactElement | ReactElement[] {
    if (!lacking.includes(column)) {
      return chosenFor(column).map((chosen, place) => (
        <div key={place} className="muted samples">
          {headings.find(({ name }) => name === chosen)?.samples.join(' · ') || 'The first rows are empty'}
        </div>
      ));
    }
    return (
      <input
        type={DATE_COLUMNS.includes(column) ? 'date' : 'text'}
        aria-label={`${COLUMN_LABELS[column]} for all new employees`}
        placeholder="One value for all new employees"
        value={values[column] ?? ''}
        onChange={(event) => setValues({ ...values, [column]: event.target.value })}
      />
    );
  }

  const table: Column<FileColumn>[] = [
    {
      header: 'Employee detail',
      cell: (column) => (
        <>
          <strong className="nowrap">{COLUMN_LABELS[column]}</strong>
          {REQUIRED_COLUMNS.includes(column) && (
            <small>{column === 'employeeNo' ? 'Needed' : 'Needed for new employees'}</small>
          )}
        </>
      ),
    },
    {
      header: 'Column in your file',
      cell: (column) => (
        <HeadingPicker
          column={column}
          headings={headings}
          chosen={chosenFor(column)}
          onChange={(chosen) => setMatches({ ...matches, [column]: chosen })}
        />
      ),
    },
    { header: 'What is imported', cell: contentOf },
  ];

  return (
    <form
      className="stack column-matcher"
      onSubmit={(event) => {
        event.preventDefault();
        onDone({
          columns: Object.fromEntries(FILE_COLUMNS.map((column) => [column, chosenFor(column)])),
          values: Object.fromEntries(
            lacking.flatMap((column) => (values[column]?.trim() ? [[column, values[column]]] : [])),
          ),
        });
      }}
    >
      <p>Say which column of your file holds each detail. Your choice is remembered for files with these headings.</p>
      <Table label="Columns" columns={table} rows={FILE_COLUMNS} rowKey={(column) => column} />
      <div className="row end">
        <Button type="submit" variant="primary">
          Preview the import
        </Button>
      </div>
    </form>
  );
}
