const linesOf = (text: string): string[] => text.split('\n').flatMap(line => line.trim() || []);

const splitsWord = (line: string, at: number): boolean => /^[\p{L}\p{M}\p{N}]{2}$/u.test(line.slice(at - 1, at + 1));

/** What was typed on either end of an old line, or undefined if the line is not that one. */
function typedAround(old: string, line: string): string | undefined {
  const start = line.indexOf(old);
  const end = start + old.length;
  if (start < 0 || (start > 0 && splitsWord(line, start)) || splitsWord(line, end)) {
    return undefined;
  }
  return [line.slice(0, start).trim(), line.slice(end).trim()].filter(Boolean).join(' … ');
}

/** What was typed to make one text of another. It errs towards more: a line that was changed within counts whole. */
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
  return fresh.map(line => gone.map(old => typedAround(old, line)).find(Boolean) ?? line).join('\n');
}
