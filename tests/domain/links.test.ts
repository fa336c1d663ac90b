import fc from 'fast-check';
import { splitAtLinks } from '@/domain/announcements/links';

const linksIn = (text: string) => splitAtLinks(text).flatMap((part) => (part.isLink ? part.text : []));

test.each([
  ['See https://sample.example/a?b=1#c.', ['https://sample.example/a?b=1#c']],
  ['(at http://sample.example), then', ['http://sample.example']],
  ['(https://sample.example/Leave_(policy))!', ['https://sample.example/Leave_(policy)']],
  ['<HTTPS://a.example>\n"https://b.example"', ['HTTPS://a.example', 'https://b.example']],
  ['javascript:alert(1) file:///notes tel:123 https:// https://.', []],
])('the links in %j', (text, links) => {
  expect(linksIn(text)).toEqual(links);
});

test('no character is lost or added around links', () => {
  const pieces = fc.array(fc.constantFrom('https://', 'http://a', '.', '(', ')', ' ', '\n', 'é', "'"));
  fc.assert(
    fc.property(
      pieces,
      (chosen) =>
        splitAtLinks(chosen.join(''))
          .map((part) => part.text)
          .join('') === chosen.join(''),
    ),
    { seed: 5 },
  );
});
