/** Numbers are written in many ways, so this only keeps out what cannot be dialled. Empty removes the number. */
export function phoneProblem(phone: string): string | null {
  const dialled = phone.replace(/[\s()./-]/g, '');
  return !phone.trim() || /^\+?\d{3,20}$/.test(dialled)
    ? null
    : 'Enter a number in digits, with a leading + if needed.';
}
