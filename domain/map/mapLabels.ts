export interface Label {
  children: string;
  x: number;
  /** The baseline. */
  y: number;
  textAnchor: 'start' | 'middle' | 'end';
}

interface Spot {
  cx: number;
  cy: number;
  lines: string[];
}

const LINE_HEIGHT = 15;
/** No less than the widest digit. */
const CHARACTER_WIDTH = 7;
const BESIDE_PIN = 20;
/** In lines from the pin, the nearest first. */
const ROWS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6, -6];

function edgesOf({ children, x, textAnchor }: Label): [left: number, right: number] {
  const width = children.length * CHARACTER_WIDTH;
  const left = x - width * { start: 0, middle: 0.5, end: 1 }[textAnchor];
  return [left, left + width];
}

function overlap(a: Label, b: Label): boolean {
  const [[aLeft, aRight], [bLeft, bRight]] = [edgesOf(a), edgesOf(b)];
  return Math.abs(a.y - b.y) < LINE_HEIGHT - 1 && aLeft < bRight && bLeft < aRight;
}

/**
 * Puts each line in the free place nearest to its pin, left before right, so that an In and its Out share a row. A
 * line with no room is left out.
 */
export function placeLabels(spots: Spot[], others: Label[], frame: { width: number; height: number }): Label[] {
  const pins = spots.map(({ cx, cy }): Label => ({ children: '()', x: cx, y: cy + 4, textAnchor: 'middle' }));
  const placed: Label[] = [];
  const isFree = (label: Label): boolean => {
    const [left, right] = edgesOf(label);
    const inFrame = left >= 0 && right <= frame.width && label.y >= LINE_HEIGHT && label.y < frame.height;
    return inFrame && ![...others, ...pins, ...placed].some((other) => overlap(label, other));
  };
  for (const { cx, cy, lines } of spots) {
    for (const children of lines) {
      const label = ROWS.flatMap((row): Label[] => {
        const y = cy + 4 + row * LINE_HEIGHT;
        return [
          { children, x: cx - BESIDE_PIN, y, textAnchor: 'end' },
          { children, x: cx + BESIDE_PIN, y, textAnchor: 'start' },
        ];
      }).find(isFree);
      if (label) placed.push(label);
    }
  }
  return placed;
}
