// A browser's own elements take the same properties, and save the library's 14 kB.
export const [Circle, Path, Svg, Text] = ['circle', 'path', 'svg', 'text'] as const;
