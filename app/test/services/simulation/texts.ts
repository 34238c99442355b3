/**
 * The promise about text: whatever was typed and saved is on a record, is under "Not saved", or was removed by someone
 * who had seen it. It rests only on what each user had before them, never on what the change told the server.
 */
import assert from 'node:assert/strict';

/** Each typed text holds a mark of its own, which outlives being merged with another. */
const MARK = /typed [\da-f-]{13}/g;

export const marksIn = (value): string[] => JSON.stringify(value ?? null).match(MARK) ?? [];

/** What an edit's author had before them and chose to remove. */
const removedBy = ({op, fields, shown, settles}): string[] =>
  marksIn(op === 'delete' ? shown : [Object.keys(fields).map(name => shown?.[name]), settles]).filter(
    mark => !marksIn(fields).includes(mark),
  );

/** `edits` are the ledger's, and `pulls` hold all that is on the server. Returns how many texts ended each way. */
export function checkTexts(edits, pulls, phones, beyondSaving: string[]) {
  const rows = pulls.flatMap(pull => [pull.me, ...pull.returnVisits, ...pull.visits, ...pull.interventionNotes]);
  const places = {
    'text in its field': new Set(marksIn(rows.map(({crossed: _, ...row}) => row))),
    'text kept beside its field': new Set(marksIn(rows.map(({crossed}) => crossed))),
    'text under Not saved': new Set(
      marksIn(phones.map(phone => phone.snapshot.notSaved.map(({change}) => change.fields))),
    ),
    'text removed knowingly': new Set(edits.filter(({status}) => status === 200).flatMap(removedBy)),
    'text that only the lost server had': new Set(beyondSaving),
  };
  const tally = {};
  for (const edit of edits.filter(({outcome}) => outcome === 'saved')) {
    for (const mark of marksIn(edit.fields)) {
      const place = Object.keys(places).find(name => places[name].has(mark));
      const story = edits.filter(({id}) => id === edit.id).map(one => [one.phone.name, one.op, one.status, one.fields]);
      assert.ok(place, `"${mark}" was lost from a ${edit.entity}: ${JSON.stringify(story)}`);
      tally[place] = (tally[place] ?? 0) + 1;
    }
  }
  return tally;
}
