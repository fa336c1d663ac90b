// exceljs reads a workbook as Excel writes it, and fails on much that other writers may do. It is handed a copy that
// holds only the cells, spelled in Excel's way.
import { posix } from 'node:path';
import { text } from 'node:stream/consumers';
import { strToU8, zipSync } from 'fflate';
import { fromBufferPromise } from 'yauzl';
import { badFile } from './problems';
import { notATable } from './table';

const MAX_UNZIPPED_MB = 20;
const MAX_PARTS = 1000;
const BOOK = 'xl/workbook.xml';
const RELATIONS = 'xl/_rels/workbook.xml.rels';

/** The XML parts, by their names in lower case. yauzl fails as soon as a part outgrows the size that it declares. */
async function unzip(bytes: Buffer): Promise<Map<string, string>> {
  const zip = await fromBufferPromise(bytes);
  if (zip.entryCount > MAX_PARTS) throw notATable();
  const parts = new Map<string, string>();
  let size = 0;
  for await (const entry of zip.eachEntry()) {
    if (!/\.(xml|rels)$/i.test(entry.fileName)) continue;
    size += entry.uncompressedSize;
    if (size > MAX_UNZIPPED_MB * 1024 * 1024) {
      const advice = 'Delete unused rows and sheets, or save the employees as CSV.';
      throw badFile(`The workbook is larger than ${MAX_UNZIPPED_MB} MB once unzipped. ${advice}`, 'too_large');
    }
    parts.set(entry.fileName.toLowerCase(), await text(await zip.openReadStreamPromise(entry)));
  }
  return parts;
}

/** `<x:row>` becomes `<row>`, for the prefix that the root has. */
function unprefixed(xml: string): string {
  const [, prefix] = /<(?![?!])(\w+:)?/.exec(xml) ?? [];
  return prefix ? xml.replaceAll(`<${prefix}`, '<').replaceAll(`</${prefix}`, '</') : xml;
}

const attribute = (tag: string, name: string): string | undefined =>
  new RegExp(`\\s${name}=["']([^"']*)`).exec(tag)?.[1];

const columnLetters = (column: number): string =>
  column > 0 ? columnLetters(Math.floor((column - 1) / 26)) + String.fromCharCode(65 + ((column - 1) % 26)) : '';

const columnNumber = (address: string): number =>
  [...address.replace(/\d/g, '')].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);

/** A row or cell without an address follows the one before it. */
function addressed(sheet: string): string {
  let [row, column] = [0, 0];
  return sheet.replace(/<(row|c)(?=[\s/>])([^<>]*)>/g, (tag, name: string, rest: string) => {
    const given = /\sr=["'](\w+)/.exec(rest)?.[1];
    if (name === 'row') [row, column] = [given ? Number(given) : row + 1, 0];
    else column = given ? columnNumber(given) : column + 1;
    return given ? tag : `<${name} r="${columnLetters(column)}${row}"${rest}>`;
  });
}

/** exceljs would read the ISO date 2024-03-31 as day number 2024, which is in 1905. */
const withDatesAsText = (sheet: string): string => sheet.replace(/(<c\s[^<>]*?\bt=)["']d["']/g, '$1"str"');

/** exceljs would spell out a named range cell by cell, and knows the 1904 calendar only by a "1". */
const plainBook = (book: string): string =>
  book.replace(/<definedNames>.*<\/definedNames>/s, '').replace(/date1904=["']true["']/, 'date1904="1"');

export async function plainWorkbook(bytes: Buffer): Promise<ArrayBuffer> {
  const parts = await unzip(bytes);
  if (!parts.has(BOOK)) throw notATable();
  const partAt = (path: string): string => unprefixed(parts.get(path.toLowerCase()) ?? '');
  const plain = { [BOOK]: strToU8(plainBook(partAt(BOOK))) } as Record<string, Uint8Array>;
  const relations: string[] = [];
  for (const tag of partAt(RELATIONS).match(/<Relationship\s[^<>]*>/g) ?? []) {
    const kind = posix.basename(attribute(tag, 'Type') ?? '');
    const xml = partAt(posix.resolve('/xl', attribute(tag, 'Target')?.trim() ?? '').slice(1));
    if (xml && (kind === 'styles' || kind === 'sharedStrings')) plain[`xl/${kind}.xml`] = strToU8(xml);
    if (kind !== 'worksheet') continue;
    const target = `worksheets/sheet${relations.length + 1}.xml`;
    plain[`xl/${target}`] = strToU8(withDatesAsText(addressed(xml)));
    relations.push(`<Relationship Id="${attribute(tag, 'Id')}" Target="${target}"/>`);
  }
  plain[RELATIONS] = strToU8(`<Relationships>${relations.join('')}</Relationships>`);
  return zipSync(plain, { level: 0 }).buffer as ArrayBuffer;
}
