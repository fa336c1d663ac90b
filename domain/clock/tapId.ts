/**
 * Turns a random UUID into one of version 7, which begins with the time. A morning's taps then lie side by side in the
 * server's index, and not each on a page of its own.
 */
export function tapIdFrom(randomUuid: string, now: number): string {
  const time = Math.max(0, Math.floor(now)).toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8, 12)}-7${randomUuid.slice(15)}`;
}
