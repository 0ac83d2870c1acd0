import { minutesOf } from '../bake/steps';
import type { Bake } from '../bake/types';
import { roundTo } from '../numbers';
import { searchable } from '../search';

export interface ComparedLine {
  measure: 'hydration' | 'temperature' | 'weight' | 'length';
  name: string;
  /** Null where that bake had no such ingredient or step. */
  values: [number | null, number | null];
}

interface Measurement extends Pick<ComparedLine, 'measure' | 'name'> {
  value: number | null;
}

function measurementsOf({ hydration, doughTempC, recipeSnapshot, steps }: Bake): Measurement[] {
  return [
    { measure: 'hydration', name: '', value: hydration },
    { measure: 'temperature', name: '', value: doughTempC },
    ...recipeSnapshot.ingredients.map(({ name, grams }): Measurement => ({
      measure: 'weight',
      name,
      value: roundTo(grams, 3),
    })),
    ...steps.map((step): Measurement => ({
      measure: 'length',
      name: step.title,
      value: minutesOf(step),
    })),
  ];
}

/** Lines are matched by name, and the third "Rest" of one bake with the third of the other. */
function byIdentity(bake: Bake): Map<string, Measurement> {
  const lines = new Map<string, Measurement>();
  for (const line of measurementsOf(bake)) {
    let key = `${line.measure} ${searchable(line.name)}`;
    while (lines.has(key)) key += '\n';
    lines.set(key, line);
  }
  return lines;
}

const ORDER: ComparedLine['measure'][] = ['hydration', 'temperature', 'weight', 'length'];

export function compareBakes(left: Bake, right: Bake): Record<'differed' | 'same', ComparedLine[]> {
  const [ofLeft, ofRight] = [byIdentity(left), byIdentity(right)];
  const lines = [...new Map([...ofLeft, ...ofRight])]
    .map(([key, { measure, name }]): ComparedLine => ({
      measure,
      name,
      values: [ofLeft.get(key)?.value ?? null, ofRight.get(key)?.value ?? null],
    }))
    .sort((a, b) => ORDER.indexOf(a.measure) - ORDER.indexOf(b.measure));
  return {
    differed: lines.filter(({ values: [a, b] }) => a !== b),
    same: lines.filter(({ values: [a, b] }) => a === b && a !== null),
  };
}
