import fc from 'fast-check';
import { parseCoordinates } from '@/domain/company/coordinates';
import { employmentAfter } from '@/domain/people/employment';
import type { SignInCode } from '@/domain/people/people';
import { plainLine } from '@/domain/people/rules';
import { parseSlipLink, slipLink } from '@/domain/people/slipLink';

describe('coordinates', () => {
  test.each([
    '-6.2, 106.8',
    '(−6.2; 106.8)',
    '-6.2 106.8',
    '-6,2, 106,8',
    '6.2° S, 106.8° E',
    '6.2s 106.8e',
    'S 6.2 E 106.8',
    `6°12'00"S 106°48'00"E`,
    '6° 12′ 0″ S, 106° 48′ 0″ E',
    "106°48.0'E 6°12.0'S",
  ])('%s is Jakarta', (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: expect.closeTo(-6.2, 9), lng: expect.closeTo(106.8, 9) });
  });

  test.each(['', '52,5', '106.8, -6.2', '6.2 S, 106.8 N', '-6.2 S, 106.8 E', `6°72'S 106°48'E`, '1, 2, 3'])(
    '%j is no position',
    (text) => {
      expect(parseCoordinates(text)).toBeNull();
    },
  );
});

describe('a slip’s link', () => {
  const origin = 'https://attendance.sample.example:8443';
  const secrets = { code: '01234567', linkKey: 'a-B_9' };

  test('carries any sign-in name, and nothing outside its fragment', () => {
    const names = fc.string({ unit: 'binary' }).map(plainLine).filter(Boolean);
    fc.assert(
      fc.property(names, (signInName) => {
        const link = slipLink(origin, { ...secrets, signInName } as SignInCode);
        expect([link.split('#')[0], parseSlipLink(link)]).toEqual([
          `${origin}/welcome`,
          { origin, signInName, ...secrets },
        ]);
      }),
      { seed: 1, examples: [['a+b&c%41=#@sample.example']] },
    );
  });

  test('cannot hide its host behind another', () => {
    expect(parseSlipLink('https://sample.example@other.example/welcome#code=1&key=a&name=b')).toBeNull();
  });
});

test.each([
  [undefined, [{ from: '2026-10-31', to: '2027-01-10' }]],
  ['2027-01-04', [{ from: '2026-10-31', to: '2027-01-03' }]],
  ['2026-10-31', []],
])('someone who left on 30 October and is back on %s was away %j', (returnDate, gaps) => {
  const dates = { joinDate: '2026-01-05', leavingDate: '2026-10-30' };
  const after = employmentAfter(
    { ...dates, gaps: [], status: 'inactive' },
    { ...dates, status: 'active', returnDate },
    '2027-01-11',
  );
  expect(after).toEqual({ ...dates, leavingDate: null, gaps });
});
