export function TeamFlagsTile(): null {
  return null;
}
