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

// Of one person on one day. Each kind has its own limit, so that no flood of taps leaves a day beyond review.
export const MAX_TAPS_PER_DAY = 100;
/** Further ones are refused all the same, and stay on the phone. */
export const MAX_REFUSED_PER_DAY = 20;
export const MAX_DECISIONS_PER_DAY = 200;
