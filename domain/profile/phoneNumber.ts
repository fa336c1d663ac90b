/** A number that is pasted from Contacts comes with direction marks, and with spaces and hyphens that do not break. */
export function cleanPhone(phone: string): string {
  return phone
    .replace(/[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Numbers are written in many ways, so this only keeps out what cannot be dialled. Empty removes the number. */
export function phoneProblem(phone: string): string | null {
  const cleaned = cleanPhone(phone);
  return !cleaned || /^\+?\d{3,20}$/.test(cleaned.replace(/[ ()./-]/g, ''))
    ? null
    : 'Enter a number in digits, with a leading + if needed.';
}
