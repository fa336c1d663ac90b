/** Waits for work to end, but no longer than this. The work goes on. */
export function within(ms: number, work: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const deadline = setTimeout(resolve, ms);
    const end = (): void => resolve(clearTimeout(deadline));
    work.then(end, end);
  });
}
