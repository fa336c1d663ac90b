import { SLIP_PATH } from '@/domain/people/slipPath';

const SLIP_LINK = new RegExp(`^(?:https|attendance)://([^/?#]+${SLIP_PATH}/?#.+)$`, 'i');

/** The router drops a link's host, which on a slip is the server's address, so the screen is handed the whole link. */
export function redirectSystemPath({ path }: { path: string }): string {
  const slip = SLIP_LINK.exec(path)?.[1];
  return slip ? `${SLIP_PATH}?link=${encodeURIComponent(`https://${slip}`)}` : path;
}
