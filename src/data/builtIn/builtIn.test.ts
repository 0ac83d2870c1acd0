import { draftOf } from '@/lib/draft/draft';
import { readDraft } from '@/lib/draft/read';
import { overallShares } from '@/lib/formula/percentages';
import { busyIntervals, clashes } from '@/lib/planning/busyHours';
import { layOut, planSpan } from '@/lib/planning/plan';
import { proposeAnchor } from '@/lib/planning/propose';
import { DEFAULT_SETTINGS } from '@/lib/settings';

import { BUILT_IN_RECIPES } from '.';
import { at } from '../../../test/support/builders';

describe.each(BUILT_IN_RECIPES)('$name', (recipe) => {
  it('goes through the editor unchanged', () => {
    expect(readDraft(draftOf(recipe, DEFAULT_SETTINGS), DEFAULT_SETTINGS)).toEqual({
      recipe,
      faults: [],
    });
  });

  it('has about 2% salt', () => {
    expect(overallShares(recipe.ingredients, recipe.starterHydration).salt).toBeCloseTo(2, 0);
  });

  it.each(['02:00', '09:00', '15:30', '22:45'])('is proposed with no night step at %s', (clock) => {
    const { steps } = recipe;

    const span = planSpan(
      steps,
      proposeAnchor({ ...DEFAULT_SETTINGS, steps, last: null, now: at(clock), timeZone: 'UTC' }),
    );

    const nights = busyIntervals([DEFAULT_SETTINGS.sleep], span, 'UTC');
    expect(span.start).toBeGreaterThanOrEqual(at(clock));
    expect(layOut(steps, span.start).filter((step) => clashes(step, nights))).toEqual([]);
  });
});
