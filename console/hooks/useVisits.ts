import { useEffect } from 'react';
import { useLocation } from 'react-router';

const lastFilters = new Map<string, string>();

/** Notes the filters and page that each page was left with. */
export function useVisits(): void {
  const { pathname, search } = useLocation();
  useEffect(() => void lastFilters.set(pathname, search), [pathname, search]);
}

/** The address of another page as it was left. One that names its own filters stays as it is. */
export function useWayBack(to: string): string {
  return useLocation().pathname === to ? to : to + (lastFilters.get(to) ?? '');
}
