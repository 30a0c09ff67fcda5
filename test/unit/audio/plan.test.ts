import fc from 'fast-check';
import { stepAfter, stepInto } from '../../../src/features/audio/plan';
import { draftOf, planOf } from '../../../src/features/audio/repeatDraft';
import { verseAt } from '../../../src/features/quran';

const anyPlan = fc
  .tuple(fc.nat(6200), fc.nat(35), fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 3 }))
  .map(([first, more, rounds, takes]) => ({
    verses: Array.from({ length: more + 1 }, (_, at) => verseAt(first + at)),
    plan: {
      range: { from: verseAt(first), to: verseAt(first + more) },
      rounds,
      takes: more ? takes : 1,
    },
  }));

test('any plan recites each of its verses in order, as often as asked', () => {
  fc.assert(
    fc.property(anyPlan, fc.boolean(), ({ plan, verses }, pauses) => {
      const heard = [];
      for (let step = stepInto(plan.range.from); step; step = stepAfter(plan, step, pauses)) {
        if (step.kind === 'verse') heard.push(step.verse);
      }
      const round = verses.flatMap(each => Array(plan.takes).fill(each));
      expect(heard).toEqual(Array(plan.rounds).fill(round).flat());
    }),
  );
});

test('the repeat form gives back the plan that it opened with, and none that runs backwards', () => {
  fc.assert(
    fc.property(anyPlan, ({ plan }) => {
      const draft = draftOf(plan, plan.range.from);
      expect(planOf(draft)).toEqual(plan);
      expect(planOf({ ...draft, scope: 'range', from: verseAt(11), to: verseAt(7) })).toBeNull();
    }),
  );
});
