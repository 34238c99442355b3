/**
 * A backup and a restore in the middle of a history. The rows go back in place, since a new database for each history
 * would take a second. What follows a restore on the server is the real thing.
 */
import {tablesToCopy} from '../../../../server/src/backup/format';
import {followRestore} from '../../../../server/src/backup/restore';
import {marksIn} from './texts';

async function rowsOf(query): Promise<Record<string, string>> {
  const parts = (await tablesToCopy(query)).map(
    ({name}) => `(SELECT coalesce(json_agg(t), '[]')::text FROM ${name} t) AS "${name}"`,
  );
  return (await query(`SELECT ${parts.join()}`))[0];
}

async function replaceRows(query, rows: Record<string, string>) {
  const tables = await tablesToCopy(query);
  await query(
    `SET LOCAL session_replication_role = replica; ${tables.map(({name}) => `DELETE FROM ${name};`).join('')}`,
  );
  for (const {name, columns} of tables.filter(table => (rows[table.name] ?? '[]') !== '[]')) {
    await query(
      `INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE SELECT ${columns} FROM json_populate_recordset(NULL::${name}, $1)`,
      [rows[name]],
    );
  }
  await query('SET LOCAL session_replication_role = origin; UPDATE private.instance SET id = gen_random_uuid()');
}

/** Earlier histories would make each backup slower. */
export const emptyDatabase = database => database.unrestricted(query => replaceRows(query, {}));

/** An earlier history's restore would lie in this one's future. */
export const forgetRestores = server => server.sql('DELETE FROM private.restores');

export const takeBackup = async database => ({
  takenAt: new Date().toISOString(),
  rows: await database.unrestricted(rowsOf),
});

const storedUnder = (phone, kind: RegExp) =>
  [...phone.stored].filter(([key]) => kind.test(key)).map(([, value]) => JSON.parse(value));

/** An owner's phone answers for the RV's own texts, and for visits that the backup lacks. */
const answeredFor = (phone, backedUp: string) =>
  storedUnder(phone, / rv\//)
    .filter(({rv}) => rv.ownerId === phone.person.id)
    .map(({rv, visits}) => [rv, visits.filter(({id}) => !backedUp.includes(id)).map(({topic}) => topic)]);

/** Returns the texts that are beyond saving: neither the backup has them, nor a phone that answers for them. */
export async function restore(database, {takenAt, rows}, phones, edits): Promise<string[]> {
  const backedUp = JSON.stringify(rows);
  const safe = new Set(marksIn([backedUp, phones.map(phone => answeredFor(phone, backedUp))]));
  for (const phone of phones) {
    const kept = storedUnder(phone, / (rv\/|remnant\/|change\/|account|restore)/);
    const stored = new Set(marksIn(kept.map(({about: _, ...value}) => value)));
    // What an RV began with is for its owner to answer for, whoever that is by now.
    const own = edits.filter(
      ({phone: its, op, entity, settles}) => its === phone && !settles && `${op} ${entity}` !== 'create returnVisit',
    );
    const typed = marksIn(own.map(({fields}) => fields));
    typed.filter(mark => stored.has(mark)).forEach(mark => safe.add(mark));
  }
  return database.unrestricted(async query => {
    const lost = marksIn(await rowsOf(query)).filter(mark => !safe.has(mark));
    await replaceRows(query, rows);
    await followRestore(query, takenAt, false);
    return lost;
  });
}
