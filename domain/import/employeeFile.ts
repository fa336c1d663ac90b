/** The columns of the employee import and export, in the order in which they are written. */
export const COLUMN_LABELS = {
  employeeNo: 'Employee No',
  fullName: 'Full Name',
  email: 'Email',
  department: 'Department',
  position: 'Position',
  joinDate: 'Join Date',
  manager: 'Manager',
  approver: 'Approver',
  locations: 'Locations',
  phone: 'Phone',
  workPattern: 'Work Pattern',
  status: 'Status',
  leavingDate: 'Leaving Date',
} as const;

export type FileColumn = keyof typeof COLUMN_LABELS;

export const FILE_COLUMNS = Object.keys(COLUMN_LABELS) as FileColumn[];
/** What a new employee needs. A file that only updates people needs their numbers alone. */
export const REQUIRED_COLUMNS: FileColumn[] = ['employeeNo', 'fullName', 'department', 'position', 'joinDate'];
export const OPTIONAL_COLUMNS = FILE_COLUMNS.filter((column) => !REQUIRED_COLUMNS.includes(column));
export const DATE_COLUMNS: FileColumn[] = ['joinDate', 'leavingDate'];
/** Text that a spreadsheet may have taken for a number. */
export const NUMBER_COLUMNS: FileColumn[] = ['employeeNo', 'manager', 'phone'];
/** Where a file lacks one of these, HR can give one value for all its new employees. */
export const SHARED_COLUMNS: FileColumn[] = [
  'department',
  'position',
  'joinDate',
  'manager',
  'locations',
  'workPattern',
];

export const columnLabels = (columns: FileColumn[]): string =>
  columns.map((column) => COLUMN_LABELS[column]).join(', ');

export const MAX_IMPORT_MB = 5;
export const MAX_IMPORT_ROWS = 30_000;
/** Given, middle and family name. */
export const MAX_NAME_PARTS = 3;

/** How to read a date such as 03/04/2026. */
export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The encodings that can be stated for a CSV file in which too few letters show which one it is. */
export const ENCODINGS = {
  'utf-8': 'Unicode (UTF-8)',
  'windows-1252': 'Western European (Windows)',
  macintosh: 'Western European (Mac)',
  cp850: 'Western European (MS-DOS)',
  'windows-1250': 'Central European',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1254': 'Turkish',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  'windows-1257': 'Baltic',
  'windows-1258': 'Vietnamese',
  'windows-874': 'Thai',
  shift_jis: 'Japanese',
  'euc-kr': 'Korean',
  gb18030: 'Chinese, simplified',
  big5: 'Chinese, traditional',
} as const;
export type Encoding = keyof typeof ENCODINGS;

/** The file's headings for each of our columns. Several are joined by spaces, and none leaves the column out. */
export type Matches = Partial<Record<FileColumn, string[]>>;

/** How HR wants a file's columns read. */
export interface ColumnChoice {
  columns: Matches;
  /** For new employees, in the columns that the file lacks. */
  values: Partial<FileCells>;
}

/** `POST /admin/employees/import/columns`: a file's headings, with the choice that is suggested or remembered. */
export interface FileLayout extends ColumnChoice {
  headings: { name: string; samples: string[] }[];
}

/** An option that is keyed by column, as the API takes it: JSON, keyed by our headings. */
export function byHeading(option: Partial<Record<FileColumn, unknown>>): string {
  return JSON.stringify(Object.fromEntries(FILE_COLUMNS.map((column) => [COLUMN_LABELS[column], option[column]])));
}

/** The query or form fields of `POST /admin/employees/import`. */
export interface ImportOptions extends Partial<ColumnChoice> {
  /** Check the file and store nothing. */
  preview?: boolean;
  dateOrder?: DateOrder;
  encoding?: Encoding;
  /** The numbers of the `doubts` for which HR confirms that the row is the stored person. */
  samePeople?: string[];
}

/** One person as a file spells them. */
export type FileCells = Record<FileColumn, string>;

export interface ImportChange {
  /** As a spreadsheet numbers it. */
  row: number;
  /** Null for a new employee. */
  before: FileCells | null;
  after: FileCells;
}

/** `POST /admin/employees/import`. A faulty file gets 422, with `fields` such as `Row 7, Email`. */
export interface ImportResult {
  preview: boolean;
  created: number;
  updated: number;
  unchanged: number;
  /** The first of them, updates before additions. */
  changes: ImportChange[];
  /** Rows under a number in use that look like someone else. Nothing is stored until each is in `samePeople`. */
  doubts: ImportChange[];
  /** What does not stop the import but deserves a look. */
  warnings: string[];
  /** The file's accents depend on an encoding that was guessed. */
  encodingGuessed: boolean;
}
