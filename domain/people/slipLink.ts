import type { SignInCode } from './people';
import { SLIP_PATH } from './slipPath';

/** What a slip's QR code and an invitation's link hold. */
export interface SlipLink extends Pick<SignInCode, 'signInName' | 'code' | 'linkKey'> {
  /** The server's address. */
  origin: string;
}

/** In the fragment, the secrets reach no proxy's log. The name is last, so it reads the same once a router has decoded it. */
export function slipLink(origin: string, { signInName, code, linkKey }: SignInCode): string {
  return `${origin}${SLIP_PATH}#code=${code}&key=${linkKey}&name=${encodeURIComponent(signInName)}`;
}

const SLIP_LINK = new RegExp(
  String.raw`^(https?://[^/?#@\\\s]+)${SLIP_PATH}/?(?:\?[^#]*)?#code=(\d+)&key=([\w-]+)&name=(.+)$`,
  'i',
);

function decoded(name: string): string {
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
}

/** Null for any other text, and for a link that was cut short. */
export function parseSlipLink(text: string): SlipLink | null {
  const [, origin, code, linkKey, name] = SLIP_LINK.exec(text.trim()) ?? [];
  return origin && code && linkKey && name
    ? { origin: origin.toLowerCase(), signInName: decoded(name), code, linkKey }
    : null;
}
