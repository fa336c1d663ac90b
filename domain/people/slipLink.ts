import type { SignInCode } from './people';

/** What a slip's QR code and an invitation's link hold. */
export interface SlipLink extends Pick<SignInCode, 'signInName' | 'code'> {
  /** The server's address. */
  origin: string;
  linkKey?: string;
}

/** In the fragment, the secrets reach no proxy's log. */
export function slipLink(origin: string, { signInName, code, linkKey }: SignInCode): string {
  return `${origin}/welcome#${new URLSearchParams({ name: signInName, key: linkKey, code })}`;
}

/** Null for any other text, and for a link that was cut short. */
export function parseSlipLink(text: string): SlipLink | null {
  const [, origin, fragment] = /^(https?:\/\/[^/?#@\\\s]+)\/welcome\/?(?:\?[^#]*)?#(.+)$/i.exec(text.trim()) ?? [];
  const values = new URLSearchParams(fragment);
  const [signInName, code] = [values.get('name'), values.get('code')];
  if (!origin || !signInName || !code) return null;
  return { origin: origin.toLowerCase(), signInName, code, linkKey: values.get('key') ?? undefined };
}
