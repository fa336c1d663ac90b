import { colors, tones } from '@/constants/theme';
import { sceneOfDay } from '@/domain/map/mapLayout';
import { drawPlan } from '@/domain/map/mapPlan';
import { jakarta, metresAway, SITE } from '../support/company';

const TAPS = ['In 08:55', 'Out 12:00', 'In 13:00', 'Out 17:00'];

function sceneAt(metres: number[]) {
  const events = TAPS.map((tap, index) => {
    const [kind, time] = tap.toLowerCase().split(' ');
    const fix = { ...metresAway(metres[index]!), accuracyM: 10 };
    return { kind, occurredAt: jakarta(`2027-01-11 ${time}`), ...fix, site: SITE, withinRadius: true, flags: [] };
  });
  return sceneOfDay({ events, schedule: { timezone: 'Asia/Jakarta' } } as any);
}

test('taps from one spot share a pin, which names them all', () => {
  expect(sceneAt([30, 31, 28, 30]).positions).toMatchObject([{ label: TAPS.join(', ') }]);
});

test.each([
  ['one spot', [30, 30, 30, 30]],
  ['the site’s own name', [-28, -28, -28, -28]],
  ['spots that a far one draws together', [0, 40, 80, 20_000]],
])('four taps at %s are each drawn clear of the other words', (_, metres) => {
  const boxes = drawPlan(sceneAt(metres), { width: 280, height: 260 }, { colors, tones }).flatMap((shape) => {
    if (shape.tag !== 'text') return [];
    const { children: words, x, y, textAnchor } = shape.props;
    const width = words.length * 6.5;
    const left = textAnchor === 'start' ? x : x - (textAnchor === 'end' ? width : width / 2);
    return { words, left, right: left + width, y };
  });
  expect(boxes.map(({ words }) => words)).toEqual(expect.arrayContaining(TAPS));
  const crowded = boxes.filter((a) =>
    boxes.some((b) => a !== b && Math.abs(a.y - b.y) < 12 && a.left < b.right && b.left < a.right),
  );
  expect(crowded).toEqual([]);
});
