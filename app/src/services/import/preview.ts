/** Works out what importing a file would do, and writes nothing. */
import type {Day, Instant} from '@rvt/rules';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import {t} from '../../i18n';
import type {Snapshot} from '../../types';
import type {ImportHistory} from '../../types/imports';
import {eachPaced} from '../pacer';
import {additionsFor} from './additions';
import {createFitter, type FittedPerson, type Remarks} from './fit';
import {readOwnExport} from './ownExport';
import {Refusal} from './refusal';
import {readDateColumns, type DateQuestion} from './sheet/dateColumns';
import {peopleIn} from './sheet/people';
import {tableOf, type SheetChoices, type Table} from './sheet/table';
import {createValueReaders} from './sheet/values';
import type {Found, Setting, Source} from './types';
import {readWitnessWork} from './witnessWork';

export type SheetLayout = Omit<Table, 'rows' | 'problems'> & {names: string[]; questions: DateQuestion[]};

export interface Preview extends Remarks {
  people: FittedPerson[];
  counts: {new: number; here: number; visits: number; deleted: number};
  layout?: SheetLayout;
}

export interface Here {
  snapshot: Snapshot;
  history: ImportHistory;
  now: Instant;
  today: Day;
  deviceLanguage: string;
}

function settingOf({snapshot: {account}, now, today, deviceLanguage}: Here): Setting {
  const partners = account.members.filter(({id, membership}) => id !== account.me.id && membership === 'active');
  return {
    now,
    today,
    language: account.me.languages[0] ?? deviceLanguage,
    partnerIds: new Set(partners.map(({id}) => id)),
  };
}

async function read(source: Source, choices: SheetChoices, setting: Setting): Promise<Found & {layout?: SheetLayout}> {
  if (source.kind !== 'sheets') {
    return source.kind === 'own' ? readOwnExport(source.data, setting) : readWitnessWork(source.data);
  }
  const readers = createValueReaders();
  const table = await tableOf(source.sheets, choices, readers);
  const dates = await readDateColumns(table, choices, setting.today);
  const {people, problems} = await peopleIn(table, dates, readers, setting);
  const {sheet, recognised, columns} = table;
  return {
    people,
    problems: source.hasComments ? [{cause: t('files.problem.comments')}, ...problems] : problems,
    layout: {sheet, recognised, columns, names: source.sheets.map(({name}) => name), questions: dates.questions},
  };
}

export async function previewOf(source: Source, choices: SheetChoices, here: Here): Promise<Preview> {
  const setting = settingOf(here);
  const {people, problems, layout, deleted = 0} = await read(source, choices, setting);
  // After a choice of the user's, the preview stays so that they can choose again.
  if (people.length === 0 && Object.keys(choices).length === 0) {
    throw new Refusal('empty');
  }
  const kept = new Map<string, number>();
  const fit = createFitter(setting, {problems, kept});
  const fitted: FittedPerson[] = [];
  await eachPaced(people, person => fitted.push(fit(person)));

  const additions = await additionsFor(fitted, here.snapshot, here.history);
  const fresh = additions.filter(({record}) => !record).length;
  return {
    people: fitted,
    counts: {
      new: fresh,
      here: additions.length - fresh,
      visits: sumBy(additions, ({visits}) => visits.length),
      deleted,
    },
    problems: sortBy(problems, ({row}) => row ?? 0),
    kept,
    layout,
  };
}
