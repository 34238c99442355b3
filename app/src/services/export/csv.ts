/** A row for each visit. A person's details stand on the first of their rows, and their name and id on all of them. */
import {localDay, type TimeRange, type WallClock} from '@rvt/rules';
import memoize from 'lodash/memoize';
import Papa from 'papaparse';
import {t} from '../../i18n';
import {weekdayName} from '../../utils/week';
import type {OutgoingFile} from '../files/types';
import {eachPaced} from '../pacer';
import {toCell} from '../sheetFormat/cellText';
import type {Column} from '../sheetFormat/columns';
import type {ExportedRv, ExportedVisit} from './ownFormat';

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

type Cells = Record<Exclude<Column, 'surname' | 'pin' | 'lastVisitAt'>, string>;

const text = (value: string | null): string => toCell(value ?? '');
const notesOf = ({notes, otherVersions}: ExportedRv | ExportedVisit): string =>
  text([notes, otherVersions].filter(Boolean).join('\n'));
const when = (value: WallClock | null): string => value?.replace('T', ' ') ?? '';
const yesIf = (value: boolean): string => (value ? t('sheet.yes') : '');
const clock = (minutes: number): string =>
  [Math.floor(minutes / 60), minutes % 60].map(part => String(part).padStart(2, '0')).join(':');
const range = ({weekday, startMin, endMin}: TimeRange): string =>
  `${weekdayName(weekday, 'short')} ${clock(startMin)}-${clock(endMin)}`;

const personCells = (rv: ExportedRv) =>
  ({
    alias: text(rv.alias),
    locationText: text(rv.locationText),
    area: text(rv.area),
    contact: text(rv.contact),
    language: rv.language,
    interest: `${rv.interest}%`,
    progressStage: t(`common.stage.${rv.progressStage}`),
    bestTimes: rv.bestTimes.map(range).join('; '),
    nextVisitAt: rv.nextVisitOwed ? when(rv.nextVisitAt) : '',
    nextTopic: text(rv.nextTopic),
    notes: notesOf(rv),
    lat: String(rv.lat ?? ''),
    lng: String(rv.lng ?? ''),
    archived: yesIf(rv.archived),
    createdAt: localDay(new Date(rv.createdAt)),
  }) satisfies Partial<Cells>;

const companyOf = ({publisherName, partnerName}: ExportedVisit): string =>
  [publisherName, partnerName].filter(Boolean).join(', ');

// prettier-ignore
const ORDER: (keyof Cells)[] = [
  'alias', 'locationText', 'area', 'contact', 'language', 'interest', 'progressStage', 'bestTimes', 'nextVisitAt',
  'nextTopic', 'notes', 'lat', 'lng', 'archived', 'createdAt', 'visitedAt', 'outcome', 'topic', 'isStudy', 'visitNotes',
  'company', 'id',
];

const headingsOf = (columns: Column[]): string[] => columns.map(column => t(`sheet.heading.${column}`));

const lines = (rows: string[][]): string => `${Papa.unparse(rows)}\r\n`;

export async function csvOf(returnVisits: ExportedRv[]): Promise<string> {
  const outcomeWord = memoize((outcome: ExportedVisit['outcome']) => t(`rv.outcome.${outcome}`));
  const parts = [BYTE_ORDER_MARK, lines([headingsOf(ORDER)])];
  await eachPaced(returnVisits, rv => {
    const person = personCells(rv);
    const {alias, locationText} = person;
    const visits = rv.visits.map((visit): Omit<Cells, keyof typeof person | 'id'> => ({
      visitedAt: when(visit.visitedAt),
      outcome: outcomeWord(visit.outcome),
      topic: text(visit.topic),
      isStudy: yesIf(visit.isStudy),
      visitNotes: notesOf(visit),
      company: text(companyOf(visit)),
    }));
    const rows: Partial<Cells>[] = [
      {...person, ...visits[0], id: rv.id},
      ...visits.slice(1).map(visit => ({alias, locationText, ...visit, id: rv.id})),
    ];
    parts.push(lines(rows.map(row => ORDER.map(column => row[column] ?? ''))));
  });
  return parts.join('');
}

/** Headings alone: an example row would be imported by whoever forgot to delete it. */
export const templateFile = (): OutgoingFile => ({
  name: 'return-visits-template.csv',
  mimeType: 'text/csv',
  text:
    BYTE_ORDER_MARK +
    lines([
      headingsOf([
        'alias',
        'locationText',
        'area',
        'contact',
        'interest',
        'lastVisitAt',
        'topic',
        'nextVisitAt',
        'notes',
      ]),
    ]),
});
