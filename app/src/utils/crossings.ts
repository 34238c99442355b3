/** Texts that lost their field to an edit made without seeing them, and wait for someone to choose. */
import type {Crossable, CrossedText, Entity, InterventionNote, ReturnVisit, User, Visit} from '@rvt/rules';
import type {Edit, RvRecord} from '../types';

export type Crossing = {kept: CrossedText} & (
  | {entity: 'returnVisit'; row: ReturnVisit}
  | {entity: 'visit'; row: Visit}
  | {entity: 'interventionNote'; row: InterventionNote}
  | {entity: 'user'; row: User}
);

export const crossingsOn = (entity: Entity, row: Crossable): Crossing[] =>
  (row.crossed ?? []).map(kept => ({entity, row, kept}) as Crossing);

export const crossingsIn = ({rv, visits, interventionNotes}: RvRecord): Crossing[] => [
  ...crossingsOn('returnVisit', rv),
  ...visits.flatMap(visit => crossingsOn('visit', visit)),
  ...interventionNotes.flatMap(note => crossingsOn('interventionNote', note)),
];

export const hasCrossings = ({rv, visits, interventionNotes}: RvRecord): boolean =>
  Boolean(rv.crossed) || visits.some(({crossed}) => crossed) || interventionNotes.some(({crossed}) => crossed);

/** The text that holds the field. */
export const standingText = ({row, kept}: Crossing): string => (row[kept.field as keyof object] as string | null) ?? '';

/** Settles a crossing, with `text` in the field or with the field as it stands. */
export const settling = ({entity, row, kept}: Crossing, text?: string): Edit =>
  ({
    op: 'update',
    entity,
    id: row.id,
    fields: text === undefined ? {} : {[kept.field]: text},
    before: row,
    settles: [kept],
  }) as Edit;

/** The standing text, and then each line of the other that it lacks. */
export function mergeTexts(standing: string, other: string, separator: string): string {
  const lines = new Set(standing.split('\n').map(line => line.trim()));
  const lacking = other.split('\n').filter(line => line.trim() !== '' && !lines.has(line.trim()));
  return [standing.trimEnd(), ...lacking].filter(Boolean).join(separator);
}
