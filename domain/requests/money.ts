/** Reads "12.50" or "12,50" as whole cents, so that no amount ever passes through a fraction. */
export function parseAmount(
  text: string,
  most = Number.MAX_SAFE_INTEGER,
): { cents: number; problem?: never } | { cents?: never; problem: string } {
  const [, sign, whole = '', decimals = ''] = /^(-?)(\d*)(?:[.,](\d*))?$/.exec(text.trim()) ?? [];
  if (!whole && !decimals) return { problem: 'Enter an amount like 12.50, with no thousands separator.' };
  if (decimals.length > 2) return { problem: 'Use at most two decimals and no thousands separator.' };
  const cents = Number(whole + decimals.padEnd(2, '0'));
  if (sign || cents < 1 || cents > most * 100)
    return { problem: `The amount must be between ${toAmount(1)} and ${most}.` };
  return { cents };
}

/** 1250 is "12.50". */
export function toAmount(cents: number): string {
  const digits = String(cents).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** "IDR 1,250,000.00" */
export function formatMoney({ currency, amount }: { currency: string; amount: string }): string {
  return `${currency} ${amount.replace(/\B(?=(\d{3})+\.)/g, ',')}`;
}
