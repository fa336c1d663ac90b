/** A closed page runs nothing. It catches up when it is opened again. */
export const startBackgroundChecks = async (): Promise<void> => undefined;
export const stopBackgroundChecks = startBackgroundChecks;
