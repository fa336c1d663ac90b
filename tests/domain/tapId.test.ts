import fc from 'fast-check';
import { validate, version } from 'uuid';
import { tapIdFrom } from '@/domain/clock/tapId';

const random = fc.uuid({ version: 4 });

test('a tap’s id is a UUID that keeps its random part, whatever the phone’s clock says', () => {
  fc.assert(
    fc.property(random, fc.integer({ min: -8e15, max: 8e15 }), (uuid, now) => {
      const id = tapIdFrom(uuid, now);
      expect([validate(id) && version(id), id.slice(15)]).toEqual([7, uuid.slice(15)]);
    }),
    { seed: 1 },
  );
});

test('a later tap has a later id', () => {
  fc.assert(
    fc.property(
      random,
      random,
      fc.integer({ min: 0, max: 4e12 }),
      (one, other, now) => tapIdFrom(one, now) < tapIdFrom(other, now + 1),
    ),
    { seed: 1 },
  );
});
