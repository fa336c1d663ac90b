export function LatestAnnouncements(): null {
  return null;
}
