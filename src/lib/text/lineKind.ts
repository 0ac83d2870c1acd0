/** Tells from its look whether a line is a heading, an ingredient, a step or prose. */
import { hasAmount, ingredientName, STARTER } from './ingredient';
import type { Line } from './lines';
import { findTimes, inFigures, mentionsTime } from './times';
import { findWeights } from './weights';
import { wordCount } from './words';
import { tidy } from '../input/number';
import { anyOf, guessKind, guessStepType } from '../recipe/guess';

/** `open` is text that no heading has told us about. */
export type Section = 'open' | 'ingredients' | 'method' | 'notes';
export type Role = 'ingredient' | 'step' | 'prose';

const SECTION_WORDS: [Section, string][] = [
  ['notes', 'note tip equipment tool nutrition storage storing variation reference source tag faq'],
  ['ingredients', 'ingredient formula (?:what.)?you.{0,6}need'],
  ['method', 'method instruction direction step preparation procedure process timeline schedule'],
];
const SECTIONS = SECTION_WORDS.map(([section, words]) => ({ section, words: anyOf(words) }));

const PART =
  /^(?:for (?:the )?\w|day \d+$|(?:\w+ ){0,2}(?:levain|leaven|soaker|ingredients|formula)(?: build)?$|(?:the |final |main |bread )?(?:dough|starter|sponge|pre-?ferment|toppings?|filling)$)/;
/** Lines about the recipe, whose numbers are neither an ingredient's nor a step's. */
const FACTS = [
  /^(?:prep\w*|cook\w*|total|active)[ _-]?time/,
  /^(?:prep|total|time|date\w*|tags|source|author|keywords?|categor\w+|(?:\w+ )?fat) ?:/,
  /^(?:yields?|makes|serves|servings?)\b|^\d+ (?:\w+ )?loa(?:f|ves)$/,
  /^(?:calories|carbohydrates?|carbs|protein|fibre|fiber|sodium)\W*\d/,
  /^(?:(?:starter )?hydration|(?:\w+ )?dough temp|ddt)/,
  /^(?:<\w|!\[|https?:)/,
];
const VERB =
  anyOf(`add allow autoly[sz]e bake boil brush chill combine cool(?!.water) cover cut dissolve divide
  do dust feed ferment fold heat knead leave let mix perform place pour pre-?heat pre-?shape proof
  prove put refrigerate remove repeat rest retard roll score shape sprinkle stir stretch take
  transfer turn use wait weigh whisk`);
const ORDER = new RegExp(`(?:^|[.:,] | - |then )${VERB.source}`);
const PREFERMENT = anyOf('pre.?ferment sponge poolish biga build feed sour ^sourdough:?$');
const KEEPING = anyOf('keeps will.keep stored? storage freeze');
const FEW_WORDS = 8;

export function sectionNamed(heading: string): Section | undefined {
  return SECTIONS.find(({ words }) => words.test(heading))?.section;
}

/** A heading such as "Ingredients:" that says nothing more than which section it opens. */
export function isBareSection(heading: string): boolean {
  return SECTIONS.some(({ words }) => /^(?:the )?:?$/.test(heading.replace(words, '')));
}

export function namesLevain(heading: string): boolean {
  return STARTER.test(heading) || PREFERMENT.test(heading);
}

export function isHeading({ text, mark, original }: Line): boolean {
  const tidied = tidy(text);
  if (findWeights(tidied).length > 0)
    return /^(?:for the|ingredients)[a-z ]*\([^)]*\):?$/.test(tidied);
  if (/^\d/.test(tidied) && guessKind(tidied) && !/^\d+:/.test(tidied)) return false;
  if (mark === 'heading' || isBareSection(tidied)) return true;
  if (wordCount(text) > FEW_WORDS) return false;
  const isItem = mark === 'bullet' && !original.endsWith('**');
  return (
    text.endsWith(':') || (!isItem && PART.test(tidied) && !/^all /.test(tidied) && !isOrder(text))
  );
}

/** It tells the baker to do something. */
export function isOrder(text: string): boolean {
  return ORDER.test(tidy(text));
}

export function roleOf(line: Line, section: Section): Role {
  const { text, mark } = line;
  const tidied = tidy(text);
  if (wordCount(text) === 0 || FACTS.some((fact) => fact.test(tidied))) return 'prose';
  if (isIngredient(line, section)) return 'ingredient';

  const isTimed = mentionsTime(text);
  if (section === 'notes') {
    const mayBeStep = isTimed || (mark === 'number' && isOrder(text));
    return mayBeStep && !KEEPING.test(tidied) ? 'step' : 'prose';
  }
  if (isTimed || isOrder(text) || mark === 'number') return 'step';
  const isItem = mark === 'bullet';
  const isTelling = guessStepType(text) !== undefined;
  return (section === 'method' ? isItem || isTelling : isItem && isTelling) ? 'step' : 'prose';
}

function isIngredient({ text, mark }: Line, section: Section): boolean {
  const figures = inFigures(text);
  const [weight] = findWeights(figures);
  // A remark may follow an ingredient: "100 g starter, fed 8 hours before".
  const [subject = ''] = weight ? [figures.slice(0, weight.start)] : figures.split(/[,(]/);
  if (isOrder(subject) || findTimes(subject).length > 0) return false;

  const isKnown = guessKind(ingredientName(text)) !== undefined;
  const isSentence = isOrder(text) || mentionsTime(text);
  if (isOrder(text) && mentionsTime(text) && section !== 'ingredients') return false;
  if (section === 'method' || section === 'notes') {
    const isTerse = weight?.start === 0 || (wordCount(text) <= FEW_WORDS && !isSentence);
    return isTerse && (isKnown ? hasAmount(text) : section === 'method' && Boolean(weight));
  }
  if (weight) return section === 'ingredients' || wordCount(subject) <= FEW_WORDS;
  if (isSentence) return isKnown && /^\d/.test(figures) && hasAmount(text);

  const isShort = wordCount(subject) <= FEW_WORDS && !/[.!?]$/.test(text);
  if (section === 'ingredients')
    return (
      mark !== 'none' || isShort || (isKnown && wordCount(text) <= FEW_WORDS) || hasAmount(text)
    );
  return isKnown ? isShort || hasAmount(text) : isShort && hasAmount(text);
}
