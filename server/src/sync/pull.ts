import {Readable} from 'node:stream';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {RECORD_LISTS, type FirstPage, type Instant, type Page, type Pull} from '@rvt/rules';
import {notSignedIn} from '../auth/authenticate.ts';
import type {Transaction} from '../database/transactions.ts';

/** Other requests wait for one such page on the embedded database. */
const STREAMED_ROOM = 500_000;
const STREAMED_IDS = 250;

interface Wanted {
  since?: Instant;
  checksums?: number[];
  room: number;
}

export interface PageRequest {
  ids: string[];
  room: number;
  resume?: string | null;
}

/** The JSON of a `FirstPage`. */
export async function firstPage(asMember: Transaction, {since, room, checksums}: Wanted): Promise<string> {
  const [pull] = await asMember(query =>
    query<{json: string | null}>('SELECT app.pull($1, $2, $3) AS json', [since, room, checksums]),
  );
  if (!pull?.json) {
    throw notSignedIn();
  }
  return pull.json;
}

/** The JSON of a `Page`. */
export async function nextPage(asMember: Transaction, {ids, room, resume}: PageRequest): Promise<string> {
  const [page] = await asMember(query =>
    query<{json: string}>(
      `SELECT to_json(page)::text AS json FROM (
        SELECT (app.account_state()).database_id AS "databaseId", * FROM app.read_page($1, $2, $3)
      ) page`,
      [ids, room, resume],
    ),
  );
  return page!.json;
}

const ONE_LIST =
  'SELECT to_json(page) AS page, app.overseen_group() AS overseen FROM app.read_page($1, $2, $3, $4) page';

/** The reply lists all RVs, then all visits and so on, so the pages are gone through once for each list. */
async function* inParts(asMember: Transaction, first: Pull, ids: string[], cut: string | null): AsyncGenerator<string> {
  const overseen = new Set<string | null>();

  async function* rowsOf(list: (typeof RECORD_LISTS)[number], listNumber: number): AsyncGenerator<object[]> {
    yield first[list];
    // The first page holds the row of an RV that it cut.
    let [done, resume] = cut && listNumber === 0 ? [1, null] : [0, cut];
    while (done < ids.length) {
      await nextTurn();
      const values = [ids.slice(done, done + STREAMED_IDS), STREAMED_ROOM, resume, listNumber];
      const [read] = await asMember(query => query<{page: Page; overseen: string | null}>(ONE_LIST, values));
      // Sight that went and came back would leave gaps under RVs whose revisions had not changed.
      if (overseen.add(read!.overseen).size > 1) {
        throw new Error('The caller’s role changed during their pull.');
      }
      yield read!.page[list];
      done += read!.page.done;
      resume = read!.page.resume;
    }
  }

  const account = Object.entries(first).filter(([name]) => !RECORD_LISTS.some(list => list === name));
  yield JSON.stringify(Object.fromEntries(account)).slice(0, -1);
  for (const [listNumber, list] of RECORD_LISTS.entries()) {
    yield `,"${list}":[`;
    let comma = '';
    for await (const rows of rowsOf(list, listNumber)) {
      if (rows.length > 0) {
        yield comma + JSON.stringify(rows).slice(1, -1);
        comma = ',';
      }
    }
    yield ']';
  }
  yield '}';
}

/** All of a pull. Each page is a transaction of its own, read only when the caller has taken the last. */
export async function wholePull(asMember: Transaction, since?: Instant): Promise<Pull | Readable> {
  const json = await firstPage(asMember, {since, room: STREAMED_ROOM});
  const {more, resume, ranges: _, ...first} = JSON.parse(json) as FirstPage;
  const ids = more.map(({id}) => id);
  return ids.length === 0 ? first : Readable.from(inParts(asMember, first, ids, resume), {objectMode: false});
}
