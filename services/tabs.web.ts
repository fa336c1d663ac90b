export const exclusively = async <Result>(job: () => Promise<Result>): Promise<Result> =>
  navigator.locks.request('attendance-store', job);

export function onChangeElsewhere(key: string, listener: () => void): () => void {
  // A null key means that the whole store was cleared.
  const hear = (event: StorageEvent): void => void ((event.key ?? key) === key && listener());
  window.addEventListener('storage', hear);
  return () => window.removeEventListener('storage', hear);
}
