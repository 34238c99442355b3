/** A line or a sentence, with the space before it. "Mr." and "St." end none. */
const SENTENCE = /\s*\S.*?(?:(?<!(?:^|\s)\p{Lu}\p{L}{0,2})[.!?؟](?=\s)|[。！？]|$)/gmu;

const sentencesOf = (text: string): string[] => text.trimEnd().match(SENTENCE) ?? [];

/** Whether one sentence is the other, or the other with more words after it. */
function goesOnFrom(longer: string, shorter: string): boolean {
  const [whole, start] = [longer.trim(), shorter.trim()];
  return whole === start || whole.startsWith(`${start} `);
}

/** Two versions of one text as one: what they share stands once, and what only one has stays in its place. */
export function mergeNotes(standing: string, other: string): string {
  const ours = sentencesOf(standing);
  const merged: string[] = [];
  let onlyTheirs: string[] = [];
  for (const theirs of sentencesOf(other)) {
    const at = ours.findIndex(own => goesOnFrom(own, theirs) || goesOnFrom(theirs, own));
    if (at < 0) {
      onlyTheirs.push(theirs);
    } else {
      const onlyOurs = ours.splice(0, at);
      const own = ours.shift()!;
      merged.push(...onlyOurs, ...onlyTheirs, goesOnFrom(own, theirs) ? own : theirs);
      onlyTheirs = [];
    }
  }
  // One that began its text has no space before it.
  return [...merged, ...ours, ...onlyTheirs]
    .reduce((text, next) => text + (/^\s/.test(next) || /[。！？]$/.test(text) ? '' : '\n') + next, '')
    .trim();
}
