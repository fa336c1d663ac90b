export interface TextPart {
  text: string;
  isLink: boolean;
}

const ADDRESS = /\bhttps?:\/\/[^\s<>"“”/.,;:!?)][^\s<>"“”]*/gi;
const SENTENCE_MARKS = ".,;:!?'’]*";

/** Leaves out the full stop or bracket of the sentence around an address. */
function trimAddress(address: string): string {
  let unmatched = address.split(')').length - address.split('(').length;
  let end = address.length;
  for (; ; end--) {
    const last = address.charAt(end - 1);
    if (last === ')' && unmatched > 0) unmatched--;
    else if (end === 0 || !SENTENCE_MARKS.includes(last)) return address.slice(0, end);
  }
}

/** Cuts plain text at its http(s) addresses. The parts join up to the text again. */
export function splitAtLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let from = 0;
  for (const match of text.matchAll(ADDRESS)) {
    const address = trimAddress(match[0]);
    parts.push({ text: text.slice(from, match.index), isLink: false }, { text: address, isLink: true });
    from = match.index + address.length;
  }
  return [...parts, { text: text.slice(from), isLink: false }].filter((part) => part.text);
}
