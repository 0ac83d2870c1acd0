/** Letters that carry no separable accent, and the curly quotes that phones type. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  '’': "'",
  '‘': "'",
};

/** Text as a search compares it: without case or accents. */
export function searchable(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^\w\s]/g, (letter) => PLAIN_FORMS[letter] ?? letter);
}

export function searchWords(query: string): string[] {
  return searchable(query).split(/\s+/).filter(Boolean);
}
