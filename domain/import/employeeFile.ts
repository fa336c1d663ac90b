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
} as const;

export type FileColumn = keyof typeof COLUMN_LABELS;

export const FILE_COLUMNS = Object.keys(COLUMN_LABELS) as FileColumn[];
export const OPTIONAL_COLUMNS: FileColumn[] = ['manager', 'approver', 'locations', 'phone'];
export const REQUIRED_COLUMNS = FILE_COLUMNS.filter((column) => !OPTIONAL_COLUMNS.includes(column));

export const MAX_IMPORT_MB = 5;
export const MAX_IMPORT_ROWS = 20_000;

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

/** The query or form fields of `POST /admin/employees/import`. */
export interface ImportOptions {
  /** Check the file and store nothing. */
  preview?: boolean;
  dateOrder?: DateOrder;
  encoding?: Encoding;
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
  /** What does not stop the import but deserves a look. */
  warnings: string[];
  /** The file's accents depend on an encoding that was guessed. */
  encodingGuessed: boolean;
}
