/** Who may do what to each row of the scene. Whatever is not granted here must be refused. */
import {ACTIVE, AUDIENCES, tenders, viewers, type Audience, type Scene} from './scene.ts';

export const OPERATIONS = ['select', 'insert', 'update', 'delete'] as const;
export type Operation = (typeof OPERATIONS)[number];
export type Row = Record<string, string>;

/** In words, and as the names of the people allowed. To insert is to add a row like this one. */
type Right = [string, (row: Row) => string[]];

interface Rights extends Partial<Record<Operation, Right>> {
  /** The columns that may be given in an insert, and those that may be updated. */
  insertable?: string;
  updatable?: string;
}

const RV_FIELDS =
  'alias location_text area lat lng contact language best_times interest progress_stage archived notes ' +
  'next_visit_at next_topic updated_at stamps';
const VISIT_FIELDS = 'topic partner_id visited_at outcome is_introduction is_study notes updated_at stamps';
const SLOT_FIELDS = 'weekday start_min end_min stamps';

export function rightsIn(scene: () => Scene): Record<string, Rights> {
  const named = (id: string) => Object.keys(scene().people).filter(name => scene().people[name].id === id);
  const rv = (id: string) => AUDIENCES[Object.keys(AUDIENCES).find(name => scene().rvs[name] === id)!];
  const among = (id: string, names: string[]) => named(id).filter(name => names.includes(name));
  const byGroup = (id: string, ours: string[]) => (named(id)[0] === 'admin' ? ours : ['otherAdmin']);
  const deleter = ({owner, inOpenTransfer}: Audience) => (inOpenTransfer ? [] : [owner]);

  const inSight: Right = ['whoever sees its RV', row => viewers(rv(row.rv_id))];
  const addressed: Right = [
    'whoever sees its RV, or the active member it was sent to',
    row => [...viewers(rv(row.rv_id)), ...(row.owner_approved_at === null ? [] : among(row.to_id, ACTIVE))],
  ];
  const itsUser: Right = ['its user', row => named(row.user_id)];
  const anyUser: Right = ['anyone signed in, for themselves', () => Object.keys(scene().people)];
  const self: Right = ['that user', row => named(row.id)];
  const visitAuthor: Right = [
    'its author, while owner or holder',
    row => among(row.publisher_id, tenders(rv(row.rv_id))),
  ];
  const noteAuthor: Right = ['its author, while an overseer', row => among(row.overseer_id, rv(row.rv_id).overseers)];
  const alerted: Right = ['its user, while they see its RV', row => among(row.user_id, viewers(rv(row.rv_id)))];
  const told: Right = [
    'its user, while in the group whose work it tells of',
    row => (row.group_id === null ? named(row.user_id) : among(row.user_id, ACTIVE)),
  ];

  return {
    return_visits: {
      select: ['owner, holder or overseer', row => viewers(rv(row.id))],
      insert: anyUser,
      update: ['owner or holder', row => tenders(rv(row.id))],
      delete: ['the owner, with no transfer open', row => deleter(rv(row.id))],
      insertable: `${RV_FIELDS} id created_at`,
      updatable: `${RV_FIELDS} crossed`,
    },
    visits: {
      select: inSight,
      insert: ['owner or holder', row => tenders(rv(row.rv_id))],
      update: visitAuthor,
      delete: visitAuthor,
      insertable: `${VISIT_FIELDS} id rv_id claimant_id created_at`,
      updatable: `${VISIT_FIELDS} crossed`,
    },
    intervention_notes: {
      select: inSight,
      insert: ['an overseer', row => rv(row.rv_id).overseers],
      update: noteAuthor,
      delete: noteAuthor,
      insertable: 'text asks_to_delete stamps id rv_id created_at',
      updatable: 'text asks_to_delete stamps crossed',
    },
    transfers: {select: addressed},
    partner_requests: {select: addressed},
    suggestion_reasons: {
      select: [
        'whoever sees its RV, but never the recipient',
        row => ['admin', 'overseer', 'owner'].filter(name => scene().transfers[name] !== row.transfer_id),
      ],
    },
    alerts: {select: alerted, update: alerted, updatable: 'read_at stamps'},
    news: {select: told, update: told, updatable: 'read_at'},
    users: {
      select: self,
      update: self,
      updatable: 'display_name home_area home_lat home_lng languages time_zone fallback_zone updated_at stamps crossed',
    },
    availability_slots: {
      select: itsUser,
      insert: anyUser,
      update: itsUser,
      delete: itsUser,
      insertable: `${SLOT_FIELDS} id`,
      updatable: SLOT_FIELDS,
    },
    groups: {
      select: ['a member, or someone asking to join', row => byGroup(row.created_by, [...ACTIVE, 'pending'])],
      update: ['an overseer', row => byGroup(row.created_by, ['admin', 'overseer'])],
      updatable: 'areas',
    },
    join_codes: {select: ['the admin', row => [row.code === scene().joinCode ? 'admin' : 'otherAdmin']]},
    change_receipts: {select: itsUser, insert: anyUser, insertable: 'change_id status stamp error'},
    'private.backups': {},
    'private.deleted_ids': {},
    'private.instance': {},
    'private.restores': {},
    'private.secret': {},
    'private.sessions': {},
    'private.sign_in_codes': {},
    'private.tenures': {},
    'private.kept_shares': {},
    'private.sign_in_guesses': {},
    'private.join_code_guesses': {},
    'migrations.applied': {},
    'migrations.logic': {},
  };
}
