import { READER_STATE_LABELS, type Reader } from '@/domain/announcements/managed';
import { localDate, localTime, type Instant } from '@/domain/common/time';
import type { Cell, Destination, SheetColumn } from '../spreadsheets/sheet';
import { writeCsv } from '../spreadsheets/writeCsv';
import { writeXlsx } from '../spreadsheets/writeXlsx';

type Column = SheetColumn & { cell(reader: Reader): Cell };

function columnsIn(timezone: string): Column[] {
  const time = (name: string, pick: (reader: Reader) => Instant | null | undefined): Column => ({
    header: `${name} (${timezone})`,
    width: 30,
    cell(reader) {
      const at = pick(reader);
      return at ? `${localDate(Date.parse(at), timezone)} ${localTime(Date.parse(at), timezone)}` : null;
    },
  });
  return [
    { header: 'Employee No', width: 14, kind: 'text', cell: (reader) => reader.employeeNo },
    { header: 'Full Name', width: 32, cell: (reader) => reader.fullName },
    { header: 'Department', width: 20, cell: (reader) => reader.department },
    { header: 'Status', width: 18, cell: (reader) => READER_STATE_LABELS[reader.state] },
    time('Marked Read', (reader) => reader.readAt),
    time('Opened', (reader) => reader.openedAt),
    { header: 'Version Opened', width: 18, cell: (reader) => reader.openedVersion },
    time('Confirmed', (reader) => reader.confirmedAt),
    { header: 'Version Confirmed', width: 18, cell: (reader) => reader.confirmedVersion },
    time('Confirmed Earlier', (reader) => reader.earlierConfirmation?.at),
    { header: 'Version Confirmed Earlier', width: 26, cell: (reader) => reader.earlierConfirmation?.version ?? null },
  ];
}

export function writeReaders(
  destination: Destination,
  readers: AsyncIterable<Reader[]>,
  { format, timezone }: { format: 'csv' | 'xlsx'; timezone: string },
): Promise<void> {
  const columns = columnsIn(timezone);
  async function* rows(): AsyncGenerator<Cell[][]> {
    for await (const batch of readers) yield batch.map((reader) => columns.map((column) => column.cell(reader)));
  }
  const sheet = { columns, batches: rows() };
  return format === 'csv' ? writeCsv(destination, sheet) : writeXlsx(destination, { Readers: sheet });
}
