/** Cuts pasted text into lines, without the marks that pages, messages and Markdown leave on it. */

export interface Line {
  /** As it was pasted. */
  original: string;
  text: string;
  mark: 'heading' | 'bullet' | 'number' | 'none';
}

const HEADING = /^#+ ?|^(?=(\*\*|__)[^*_]{1,60}\1:?$)/;
const BULLET = /^(?:[-–—*+] |[-*](?=\w[^*]*$)|[•◦▪●○·‣▢□☐✓✔] ?)(?:\[[ x]?\] )?/;
const NUMBERING = /^(?:step ?\d+\b[ .:)–—-]*|\(?\d{1,3}[.)](?!\d) ?)/i;
const UNFINISHED =
  /\b(?:a|an|the|for|to|and|or|of|at|about|another|every|least|after|with)$|\d-?$/i;
const WRAPPED_LENGTH = 50;

export function splitLines(text: string): string[] {
  return text.split(/\r\n?|\n/);
}

/** A sentence that was wrapped over several lines comes back as one. */
export function linesOf(text: string): Line[] {
  const lines: Line[] = [];
  let above: { line: Line; indent: number } | undefined;
  for (const pasted of splitLines(text.replace(/[\v\f\u2028\u2029]/g, '\n'))) {
    const line = readLine(pasted.trim());
    const indent = pasted.search(/\S/);
    if (!/[^\s\-=:+~]/.test(line.text)) {
      above = undefined;
    } else if (above && runsOn(above.line, line, indent > above.indent)) {
      above.line.text += ` ${line.text}`;
      above.line.original += `\n${line.original}`;
    } else {
      lines.push(line);
      above = { line, indent };
    }
  }
  return lines;
}

function readLine(original: string): Line {
  const marked = original
    .replace(/[\u00ad\u200b\u2060\ufeff]/g, '')
    .replace(/(?:\s|&nbsp;|\||<\/?(?:p|li|ul|ol|br|b|i|em|strong|h\d|td|tr) ?\/?>)+/g, ' ')
    .replace(/^[> ]+/, '')
    .trim();
  const numbered = marked.replace(HEADING, '').replace(BULLET, '');
  const plain = numbered.replace(/(?<!\d)\*|\*(?!\d)|`|\b_{1,2}|_{1,2}\b/g, '').trim();
  const text = plain.replace(NUMBERING, '');

  if (HEADING.test(marked)) return { original, text, mark: 'heading' };
  if (text !== plain) return { original, text, mark: 'number' };
  const isItem = BULLET.test(marked) || original.startsWith('|');
  return { original, text, mark: isItem ? 'bullet' : 'none' };
}

function runsOn(above: Line, line: Line, isIndented: boolean): boolean {
  if (line.mark !== 'none' || above.mark === 'heading' || /^\w+:|:$/.test(line.text)) return false;
  if (above.mark !== 'none' && isIndented) return true;
  // A long line that opens with an amount is an ingredient, and so is the one under it.
  if (above.text.length < WRAPPED_LENGTH || !/^[a-z]/i.test(above.text)) return false;
  return /^[a-z(]/.test(line.text) || UNFINISHED.test(above.text.slice(-WRAPPED_LENGTH));
}
