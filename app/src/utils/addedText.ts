import countBy from 'lodash/countBy';

/** A word or a sign, with the space after it. Chinese has no spaces, so each of its characters is a word. */
const WORD = /(?:(?:(?![\u4e00-\u9fff])[\p{L}\p{M}\p{N}])+|\S)\s*/gu;

const linesOf = (text: string): string[] => text.split('\n').flatMap(line => line.trim() || []);
const wordsOf = (line: string): string[] => line.match(WORD) ?? [];

/** Each word between its neighbours. Fewer than three in a row are too often the same by chance. */
const triplesOf = (words: string[]): string[] =>
  words.map((word, at) => [words[at - 1], word, words[at + 1]].map(each => each?.trim()).join('\n'));

/** What was typed to make one text of another. It errs towards more: a word or two beside an edit may come along. */
export function addedText(before: string, after: string): string {
  const gone = linesOf(before);
  const fresh: string[] = [];
  for (const line of linesOf(after)) {
    if (gone.includes(line)) {
      gone.splice(gone.indexOf(line), 1);
    } else {
      fresh.push(line);
    }
  }
  const unused = countBy(gone.map(wordsOf).flatMap(triplesOf));

  function typedIn(line: string): string {
    const words = wordsOf(line);
    const stood = triplesOf(words).map(triple => (unused[triple] ?? 0) > 0 && Boolean(unused[triple]!--));
    const marked = words.map((word, at) => (stood[at - 1] || stood[at] || stood[at + 1] ? '\n' : word));
    return linesOf(marked.join('')).join(' … ');
  }
  return fresh.map(typedIn).filter(Boolean).join('\n');
}
