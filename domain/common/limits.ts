/** The longest text each kind of field takes, in characters. Forms and the server share these. */
export const MAX_LENGTH = {
  name: 120,
  email: 190,
  employeeNo: 40,
  phone: 40,
  note: 1000,
  search: 100,
  announcementTitle: 200,
  announcementBody: 20_000,
} as const;

export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores whatever comes after this. */
export const MAX_PASSWORD_BYTES = 72;

export const SIGN_IN_CODE_LENGTH = 8;

export const MIN_RADIUS_M = 50;
export const MAX_RADIUS_M = 1000;
export const MAX_GRACE_MINUTES = 240;

/** Clock events, refused taps, corrections and reviews of one person on one day, together. */
export const MAX_ENTRIES_PER_DAY = 1000;
