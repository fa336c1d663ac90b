import { useEffect, useState } from 'react';

export const TYPING_PAUSE_MS = 200;

/** The text as it stood at the last pause in typing, trimmed; undefined while it is empty. */
export function useDebounced(text: string): string | undefined {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled.trim() || undefined;
}
