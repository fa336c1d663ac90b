const UNAVAILABLE =
  /^(SQLITE_(BUSY|LOCKED|READONLY|IOERR|FULL|CANTOPEN|NOMEM|PROTOCOL)|E(NOSPC|ROFS|DQUOT|FBIG|ACCES|IO)$|ER_(LOCK_|DISK_FULL|RECORD_FILE_FULL|ERROR_DURING_COMMIT|OPTION_PREVENTS_STATEMENT|CANT_EXECUTE_IN_READ_ONLY|OPEN_AS_READONLY|CON_COUNT|TOO_MANY_USER|SERVER_SHUTDOWN|CONNECTION_KILLED|QUERY_INTERRUPTED|\w*ACCESS_DENIED))/;

export function codeOf(error: unknown): string {
  return error instanceof Object && 'code' in error ? String(error.code) : '';
}

/** The storage is away, full or unwritable, so the same request can succeed later. mysql2 calls a lost link `fatal`. */
export function isUnavailable(error: unknown): boolean {
  return UNAVAILABLE.test(codeOf(error)) || (error instanceof Object && 'fatal' in error && error.fatal === true);
}
