import fc from 'fast-check';

const NASTY_TEXT = [
  ...[
    '',
    ' ',
    '\0',
    '\uFFFF',
    '\uD800',
    "'; --",
    '%_\\',
    '=1+1',
    '<b>',
    '__proto__',
    '../..',
    '%E0%A4%A',
    '\r\nBcc: x',
  ],
  ...['İ'.repeat(120), `${'İ'.repeat(180)}@a.bc`, 'ﷺ'.repeat(40), '😀'.repeat(60), 'x'.repeat(5000), '-1', '1e999'],
  ...['0000-00-00', '1900-01-01', '8999-12-31', '9999-12-31', '2027-02-30', '8999-12', '1900-01', '24:00'],
  ...['0000-01-01T00:00:00Z', '1970-01-01T00:00:00Z', '9999-12-31T23:59:59.999-23:59'],
];

const nasty = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...NASTY_TEXT) },
  {
    weight: 2,
    arbitrary: fc.constantFrom<unknown>(null, true, -1, 0.5, 2 ** 53 - 1, 1e308, [], {}, [null], [[]], { length: 1e9 }),
  },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
);

const BY_NAME: [RegExp, string[]][] = [
  [/^(at|.*At|deviceTime)$/, ['2027-01-11T02:00:00Z', '2027-01-12T10:00:00Z', '2027-01-13T01:00:00Z']],
  [/^(date|.*Date|from|to|through)$/, ['2027-01-04', '2027-01-11', '2027-01-12', '2027-01-18']],
  [/^(.*Time|workStart|start|end)$/, ['00:00', '09:00', '11:00', '22:00']],
  [/^month$/, ['2027-01']],
  [/mail$/, ['new@sample.example', 'other@sample.example']],
  [/^timezone$/, ['Asia/Jakarta', 'Pacific/Kiritimati']],
  [/^currency$/, ['USD']],
  [/^phone$/, ['+62 21 555 0100']],
  [/^(amount|after|revision)$/, ['1']],
];

/** Input for a JSON Schema that is mostly right, so that it gets past the first check, and wrong here and there. */
export function anyInput(schema: any, name: string, anyId: (name: string) => fc.Arbitrary<unknown>): fc.Arbitrary<any> {
  const inner = (part: any, partName = name) =>
    fc.oneof({ weight: 7, arbitrary: anyInput(part, partName, anyId) }, { weight: 1, arbitrary: nasty });
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice: any) => anyInput(choice, name, anyId)));
  if (schema.allOf)
    return fc
      .tuple(...schema.allOf.map((part: any) => anyInput(part, name, anyId)))
      .map((parts) => Object.assign({}, ...parts));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(([field, part]) => [field, inner(part, field)]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [], noNullPrototype: true });
  }
  if (schema.type === 'array') return fc.array(inner(schema.items ?? {}), { minLength: schema.minItems, maxLength: 3 });
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'null') return fc.constant(null);
  if (['number', 'integer'].includes(schema.type))
    return fc.constantFrom(schema.minimum ?? 0, schema.minimum ?? 1, schema.maximum ?? 1);
  if (/^id$|Ids?$|^follows$/.test(name)) return anyId(name);
  return fc.constantFrom(
    ...(BY_NAME.find(([pattern]) => pattern.test(name))?.[1] ?? [
      'Sample text',
      'Other sample',
      ...NASTY_TEXT.slice(2, 8),
    ]),
  );
}
