/** Rejects where the browser does not allow it, as on a page served over plain HTTP. */
export async function copyText(text: string): Promise<void> {
  await navigator.clipboard.writeText(text);
}
