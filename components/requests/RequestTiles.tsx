export function RequestTiles(): null {
  return null;
}
