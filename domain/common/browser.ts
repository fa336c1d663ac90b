export interface Browser {
  system: 'iPhone' | 'iPad' | 'Android' | 'computer';
  name: 'Samsung Internet' | 'Edge' | 'Firefox' | 'Chrome' | 'Safari';
}

/** In this order, since each also names those after it. */
const NAMES: [Browser['name'], RegExp][] = [
  ['Samsung Internet', /SamsungBrowser/],
  ['Edge', /Edg(A|iOS)?\//],
  ['Firefox', /Firefox|FxiOS/],
  ['Chrome', /Chrome|CriOS/],
];

export function browserOf({ userAgent, maxTouchPoints }: { userAgent: string; maxTouchPoints: number }): Browser {
  const named = (['iPhone', 'iPad', 'Android'] as const).find((system) => userAgent.includes(system));
  // An iPad's Safari calls itself a Mac.
  const system = named ?? (userAgent.includes('Macintosh') && maxTouchPoints > 1 ? 'iPad' : 'computer');
  return { system, name: NAMES.find(([, mark]) => mark.test(userAgent))?.[0] ?? 'Safari' };
}

export const isOnIos = ({ system }: Browser): boolean => system === 'iPhone' || system === 'iPad';
