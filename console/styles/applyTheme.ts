import { colors, fontSizes, radii, spacing, tones } from '@/constants/theme';

const kebabCase = (name: string): string => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

/** Publishes the design tokens as CSS variables, such as `--brand-light`, `--bad-text` and `--radius-card`. */
export function applyTheme(root: HTMLElement): void {
  const publish = (prefix: string, tokens: Record<string, string | number>): void => {
    for (const [name, value] of Object.entries(tokens)) {
      root.style.setProperty(`--${prefix}${kebabCase(name)}`, typeof value === 'number' ? `${value / 16}rem` : value);
    }
  };
  publish('', colors);
  for (const [tone, shades] of Object.entries(tones)) publish(`${tone}-`, shades);
  publish('radius-', radii);
  publish('space-', spacing);
  publish('font-', fontSizes);
}
