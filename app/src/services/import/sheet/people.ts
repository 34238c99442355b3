/** Turns a table into people and their visits. A cell that cannot be read is reported, and goes on in the notes. */
import {dayOf, type WallClock} from '@rvt/rules';
import {t} from '../../../i18n';
import {formatDay} from '../../../utils/dates';
import {eachPaced} from '../../pacer';
import type {Column} from '../../sheetFormat/columns';
import {instantOf} from '../instants';
import type {Extra, Found, FoundPerson, FoundVisit, Problem, RvFields, Setting} from '../types';
import type {DateColumns} from './dateColumns';
import {groupRows, nameIn, textReader} from './grouping';
import type {Row, Table, TableColumn} from './table';
import {nearestLevel, pinFrom, pinOf, type ValueReaders} from './values';

const PERSON_TEXTS = ['locationText', 'area', 'contact', 'nextTopic', 'notes'] as const;
const DASH = /^[-–—]$/;
const OF_A_VISIT: (Column | null)[] = ['outcome', 'topic', 'isStudy', 'visitNotes', 'company'];

export async function peopleIn(sheet: Table, dates: DateColumns, read: ValueReaders, {today}: Setting): Promise<Found> {
  const problems: Problem[] = [...sheet.problems];
  const groups = await groupRows(sheet, textReader(sheet), problems);
  /** Where one person's rows differ in a column, it speaks of their visits. */
  const varies = ({index}: TableColumn): boolean =>
    groups.some(rows => rows.length > 1 && new Set(rows.map(({cells}) => cells[index]).filter(Boolean)).size > 1);
  const table: Table = {
    ...sheet,
    columns: sheet.columns.map(column =>
      column.holds === 'notes' && varies(column) ? {...column, holds: 'visitNotes'} : column,
    ),
  };
  const textIn = textReader(table);
  const columnFor = new Map(table.columns.map(column => [column.holds, column]));
  const visitDates = table.columns.filter(({holds}) => holds === 'visitedAt' || holds === 'lastVisitAt');
  const unknown = table.columns.filter(({holds}) => holds === null);
  const unknownOfVisits = new Set(unknown.filter(varies));

  function addRow(person: FoundPerson, row: Row): void {
    const {fields, extras} = person;
    const report = (cause: string): void => void problems.push({row: row.number, name: fields.alias, cause});
    const keep = (extra: Extra): void =>
      void (extras.some(({label, text}) => label === extra.label && text === extra.text) || extras.push(extra));
    const extraIn = ({heading, index}: TableColumn): Extra[] =>
      row.cells[index] ? [{label: heading, text: row.cells[index]}] : [];

    function valueOf<Value>(
      holds: Column,
      reader: (cell: string) => Value | undefined,
      text = textIn(row, holds),
    ): Value | undefined {
      const value = text ? reader(text) : undefined;
      if (value === undefined && text && !read.isNothing(text)) {
        const label = columnFor.get(holds)!.heading;
        report(t('files.problem.value', {label, text}));
        keep({label, text});
      }
      return value;
    }

    function dateIn(column: TableColumn | undefined): WallClock | undefined {
      const text = column && row.cells[column.index];
      if (!text) {
        return undefined;
      }
      const {when, yearless} = dates.read(column.index, text);
      if (when && yearless) {
        report(t('files.problem.noYear', {label: column.heading, text, day: formatDay(when, '')}));
      } else if (!when && !read.isNothing(text)) {
        report(t('files.problem.date', {label: column.heading, text}));
        keep({label: column.heading, text});
      }
      return when;
    }

    function readDetails(): RvFields {
      const percent = valueOf('interest', read.percent);
      const interest = percent === undefined ? undefined : nearestLevel(percent);
      if (interest !== percent) {
        report(t('files.problem.rounded', {text: textIn(row, 'interest'), level: interest!}));
      }
      const [lat, lng] = [textIn(row, 'lat'), textIn(row, 'lng')];
      const halves = valueOf(lat ? 'lat' : 'lng', () => pinFrom(lat, lng), [lat, lng].filter(Boolean).join(', '));
      return {
        ...valueOf('pin', pinOf),
        ...halves,
        interest,
        language: valueOf('language', read.language),
        progressStage: valueOf('progressStage', read.progressStage),
        bestTimes: valueOf('bestTimes', read.bestTimes),
        archived: valueOf('archived', read.flag),
        nextVisitAt: dateIn(columnFor.get('nextVisitAt')),
      };
    }

    function readVisits(): FoundVisit[] {
      const days = [...new Set(visitDates.flatMap(column => dateIn(column) ?? []))].sort();
      const visitExtras = [...unknownOfVisits, ...table.columns.filter(({holds}) => holds === 'company')].flatMap(
        extraIn,
      );
      const notes = textIn(row, 'visitNotes');
      const visitedAt = days.pop();
      if (!visitedAt) {
        const said = table.columns.filter(column => OF_A_VISIT.includes(column.holds) || unknownOfVisits.has(column));
        said.flatMap(extraIn).forEach(keep);
        if (visitDates.length > 0 && (textIn(row, 'outcome') || textIn(row, 'topic'))) {
          report(t('files.problem.undated'));
        }
        return [];
      }
      const said = textIn(row, 'outcome');
      const outcome = read.outcome(said) ?? 'met';
      if (!read.outcome(said) && !read.isNothing(said)) {
        report(t('files.problem.outcome', {text: said}));
        visitExtras.push(...extraIn(columnFor.get('outcome')!));
      }
      const isStudy = valueOf('isStudy', read.flag);
      return [
        ...days.map((day): FoundVisit => ({fields: {visitedAt: day, outcome: 'met'}, extras: []})),
        {fields: {visitedAt, outcome, isStudy, topic: textIn(row, 'topic'), notes}, extras: visitExtras},
      ];
    }

    fields.alias ||= nameIn(row, textIn);
    for (const name of PERSON_TEXTS) {
      // A dash stands for an empty cell, except in an export, where it is what was typed.
      const text = !person.id && DASH.test(textIn(row, name)) ? '' : textIn(row, name);
      if (text && fields[name] && fields[name].toLowerCase() !== text.toLowerCase()) {
        keep({label: columnFor.get(name)!.heading, text});
      }
      fields[name] ||= text;
    }
    const visits = readVisits();
    // Of a person's rows, that of the latest visit has the last word, however the sheet is sorted.
    const latest =
      !visits[0] || person.visits.every(visit => visit.fields.visitedAt <= visits.at(-1)!.fields.visitedAt);
    for (const [name, value] of Object.entries(readDetails()) as [keyof RvFields, never][]) {
      if (value !== undefined && (latest || fields[name] === undefined)) {
        fields[name] = value;
      }
    }
    person.visits.push(...visits);
    const added = dateIn(columnFor.get('createdAt'));
    person.createdAt ??= added && dayOf(added) <= today ? instantOf(added) : undefined;
    unknown
      .filter(column => !unknownOfVisits.has(column))
      .flatMap(extraIn)
      .forEach(keep);
  }

  const people: FoundPerson[] = [];
  await eachPaced(groups, rows => {
    const person: FoundPerson = {
      id: textIn(rows[0]!, 'id') || undefined,
      row: rows[0]!.number,
      fields: {},
      extras: [],
      visits: [],
    };
    // An export gives a next visit only while it is owed.
    person.stillOwed = person.id !== undefined;
    rows.forEach(row => addRow(person, row));
    if (!columnFor.has('progressStage') && person.visits.some(({fields}) => fields.isStudy)) {
      person.fields.progressStage = 'bible_study';
    }
    people.push(person);
  });
  return {people, problems};
}
