/** Letters and signs that Unicode does not take apart, as people type them on a keyboard that lacks them. */
const TYPED_AS: Record<string, string> = {
  ...{ ø: 'o', æ: 'ae', œ: 'oe', ß: 'ss', đ: 'd', ð: 'd', þ: 'th', ł: 'l', ħ: 'h', ı: 'i', ς: 'σ' },
  ...{ '‘': "'", '’': "'", ʼ: "'", ʻ: "'", '“': '"', '”': '"', '‐': '-', '–': '-', '—': '-' },
};
const RETYPED = new RegExp(`[${Object.keys(TYPED_AS).join('')}]`, 'g');

/** Text as it is compared in a search: without case or accents. Stored `searchText` is folded by this too. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(RETYPED, (sign) => TYPED_AS[sign] ?? sign);
}

/** The words of a search, folded. A comma parts them too, as in "Family, Given". */
export function foldedWords(search: string): string[] {
  return [...new Set(foldText(search).split(/[\s,]+/))].filter(Boolean);
}
