const REPORT_EVERY_MS = 2000;

/** For work that holds up the start. Call the result with each amount done; quick work prints nothing. */
export function progressOf(what: string, total: number): (amount: number) => void {
  let [done, reportedAt] = [0, performance.now()];
  return (amount) => {
    done += amount;
    if (performance.now() - reportedAt < REPORT_EVERY_MS) return;
    reportedAt = performance.now();
    console.error(`${what}: ${Math.floor((100 * done) / total)}%`);
  };
}
