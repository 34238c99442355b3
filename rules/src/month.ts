/** One publisher's figures for a month. They follow who made each visit, and not who has the RV now. */
import {monthOf, type Month} from './calendar.ts';
import type {ReturnVisit, Visit} from './entities/index.ts';
import type {Transfer} from './model.ts';

export const FIGURES = ['studies', 'met', 'added', 'notHome'] as const;
export type Figure = (typeof FIGURES)[number];

/** What one RV adds to each figure, by month. A person counts once in a month, and a not-home each time. */
export type Share = Partial<Record<Month, Partial<Record<Figure, number>>>>;

/** The shares of RVs that have left the phone. They hold months and numbers, under part of a random id. */
export type KeptShares = Readonly<Record<string, Share>>;

export interface Countable {
  rv: Pick<ReturnVisit, 'id' | 'ownerId' | 'createdOn'>;
  visits: readonly Pick<Visit, 'publisherId' | 'visitedAt' | 'outcome' | 'isStudy'>[];
  /** Newest first. */
  transfers: readonly Pick<Transfer, 'kind' | 'state' | 'fromId'>[];
}

export const keptKeyOf = (rvId: string): string => rvId.slice(-12);

function firstOwnerOf({rv, transfers}: Countable): string | null {
  const first = transfers.filter(({kind, state}) => kind === 'permanent' && state === 'completed').at(-1);
  return first ? first.fromId : rv.ownerId;
}

/** With `from`, the months before it are left out. */
export function shareOf(record: Countable, userId: string, from: Month = ''): Share {
  const share: Share = {};
  if (firstOwnerOf(record) === userId) {
    share[monthOf(record.rv.createdOn)] = {added: 1};
  }
  for (const {publisherId, visitedAt, outcome, isStudy} of record.visits) {
    if (publisherId === userId && outcome !== 'declined' && visitedAt >= from) {
      const counts = (share[monthOf(visitedAt)] ??= {});
      if (outcome === 'not_home') {
        counts.notHome = (counts.notHome ?? 0) + 1;
      } else {
        counts.met = 1;
        if (isStudy) {
          counts.studies = 1;
        }
      }
    }
  }
  return share;
}

/** Takes over the shares of RVs that are leaving. It returns `kept` itself when they add nothing. */
export function keepShares(kept: KeptShares, leaving: readonly Countable[], userId: string): KeptShares {
  const shares = leaving
    .map(record => [keptKeyOf(record.rv.id), shareOf(record, userId)] as const)
    .filter(([key, share]) => key in kept || Object.keys(share).length > 0);
  return shares.length === 0 ? kept : {...kept, ...Object.fromEntries(shares)};
}

/** RVs that should never have counted, such as a duplicate: in one figure of one month or, with neither, anywhere. */
export type Uncounted = {keys: string[]} & ({month: Month; figure: Figure} | {month?: undefined; figure?: undefined});

export function dropKept(kept: KeptShares, {keys, month, figure}: Uncounted): KeptShares {
  const left = {...kept};
  for (const key of keys) {
    const share = kept[key];
    if (!month) {
      delete left[key];
    } else if (share?.[month]) {
      left[key] = {...share, [month]: {...share[month], [figure]: 0}};
    }
  }
  return left;
}

export interface Tally<Item> {
  total: number;
  people: {record: Item; count: number}[];
  /** The keys of the RVs that have left, and still add to the total. */
  kept: string[];
}

export type MonthTallies<Item> = Record<Figure, Tally<Item>>;

/** The figures of each month asked for. An RV that has come back counts from its visits again. */
export function talliesOf<Item extends Countable>(
  records: Iterable<Item>,
  kept: KeptShares,
  userId: string,
  months: readonly Month[],
): MonthTallies<Item>[] {
  const none = (): Tally<Item> => ({total: 0, people: [], kept: []});
  const tallies = months.map(() => ({studies: none(), met: none(), added: none(), notHome: none()}));
  const add = (share: Share, listIn: (tally: Tally<Item>, count: number) => unknown): void =>
    tallies.forEach((figures, index) => {
      const counts = share[months[index] ?? ''];
      for (const figure of counts ? FIGURES : []) {
        const count = counts?.[figure] ?? 0;
        if (count > 0) {
          figures[figure].total += count;
          listIn(figures[figure], count);
        }
      }
    });

  const gone = new Map(Object.entries(kept));
  const earliest = [...months].sort()[0];
  for (const record of records) {
    gone.delete(keptKeyOf(record.rv.id));
    add(shareOf(record, userId, earliest), (tally, count) => tally.people.push({record, count}));
  }
  gone.forEach((share, key) => add(share, tally => tally.kept.push(key)));
  return tallies;
}
