/** Writes a recipe as a message. `readShared.ts` reads this layout back without losing anything. */
import { writeTemperature } from '../input/temperature';
import { readWeight } from '../input/weight';
import { writeDuration, writeLeeway, writeWeight } from '../input/write';
import { guessKind } from '../recipe/guess';
import { leewayOf } from '../recipe/recipe';
import { type Ingredient, INGREDIENT_KINDS, type RecipeContent, type Step } from '../recipe/types';

export const HEADINGS = { ingredients: 'Ingredients', steps: 'Steps', notes: 'Notes' } as const;
export const TYPE_WORDS = { active: 'hands-on', rest: 'rest' } as const;
export const PLACE_WORDS = { counter: 'on the counter', fridge: 'in the fridge' } as const;
export const KIND_TAG = new RegExp(` \\((${INGREDIENT_KINDS.join('|')})\\)$`);

export function writeRecipeText(recipe: RecipeContent): string {
  const { name, loaves, starterHydration, writtenForC, notes } = recipe;
  const celsius = writeTemperature(writtenForC, 'C', 2);
  return [
    onOneLine(name),
    `Makes ${loaves} ${loaves === 1 ? 'loaf' : 'loaves'}`,
    `Starter hydration: ${starterHydration}%`,
    `Dough temperature: ${celsius} (${writeTemperature(writtenForC, 'F', 0)})`,
    ...section(HEADINGS.ingredients, recipe.ingredients.map(writeIngredient)),
    ...section(HEADINGS.steps, recipe.steps.flatMap(writeStep)),
    ...section(HEADINGS.notes, notes === '' ? [] : [notes]),
  ].join('\n');
}

function section(heading: string, lines: string[]): string[] {
  return lines.length > 0 ? ['', heading, ...lines] : [];
}

function onOneLine(name: string): string {
  return name.replace(/[\r\n]+/g, ' ');
}

/** The kind is spelled out only when the name doesn't tell it. */
function writeIngredient({ name, grams, kind }: Ingredient): string {
  const isTold = guessKind(name) === kind && !KIND_TAG.test(` ${name}`);
  return `• ${exactWeight(grams)} ${onOneLine(name)}${isTold ? '' : ` (${kind})`}`;
}

/** The first spelling that reads back unchanged. "1.125 g" needs a last zero, or it is 1,125 g. */
function exactWeight(grams: number): string {
  const spellings = [writeWeight(grams, 'g'), writeWeight(grams, 'oz'), `${grams} g`];
  const exact = spellings.find((text) => {
    const reading = readWeight(text, 'g');
    return reading.ok && reading.grams === grams;
  });
  return exact ?? `${grams}0 g`;
}

function writeStep(step: Step, index: number): string[] {
  const leeway = leewayOf(step);
  const facts = [
    writeDuration(step.durationMin),
    TYPE_WORDS[step.type],
    step.place && PLACE_WORDS[step.place],
    leeway && `(${writeLeeway(leeway)})`,
  ];
  const note = step.note === '' ? [] : step.note.split(/\r\n?|\n/);
  return [
    `${index + 1}. ${onOneLine(step.title)} — ${facts.filter(Boolean).join(' ')}`,
    ...note.map((line) => `   > ${line}`),
  ];
}
