/** What a user might do next, given what their phone shows. Rights are left for the server to judge. */
import {INTEREST_LEVELS, OUTCOMES, addDays} from '@rvt/rules';
import {crossingsIn} from '../../../src/utils/crossings';

/** `calledOn` names an RV to log a visit to, if the phone has it. */
export function nextEdit(phone, dice, calledOn?: string) {
  const {account, records} = phone.snapshot;
  const today = new Date().toISOString().slice(0, 10);
  const typed = () => `typed ${dice.uuid().slice(0, 13)} 李明 🙂`;
  const create = (entity, fields) => ({edit: {op: 'create', entity, id: dice.uuid(), fields}});
  const change = (op, entity, shown, fields = {}, more = {}) =>
    shown && {edit: {op, entity, id: shown.id, fields, ...more}, shown};
  const newRv = () => create('returnVisit', {alias: typed(), locationText: typed()});

  const record =
    records.get(calledOn) ?? dice.pick([...records.values()].sort((a, b) => a.rv.id.localeCompare(b.rv.id)));
  if (!record) {
    return newRv();
  }
  const {rv, visits, transfers} = record;
  const accepted = transfers.find(({state, fromId}) => state === 'accepted' && fromId === account.me.id);
  if (accepted) {
    const fields = {rvId: rv.id, visitedAt: today, outcome: 'met', partnerId: accepted.toId, isIntroduction: true};
    return create('visit', fields);
  }

  const crossing = dice.pick(crossingsIn(record));
  if (crossing && dice.oneIn(3)) {
    const {entity, row, kept} = crossing;
    const merged = `${row[kept.field] ?? ''} ${kept.text}`;
    const fields = dice.pick([
      {},
      {[kept.field]: kept.text},
      merged.length < 200 && kept.field !== 'alias' ? {[kept.field]: merged} : {},
    ]);
    return change('update', entity, row, fields, {settles: [kept]});
  }

  // A form shows what it began with, whatever has been pulled since.
  const saveOpenForm = () => {
    const before = phone.openForm;
    phone.openForm = rv;
    return change('update', 'returnVisit', before, {notes: typed()}, {before});
  };
  const tap = () => change('update', 'returnVisit', rv, {interest: dice.pick(INTEREST_LEVELS)});
  const annotate = () => change('update', 'returnVisit', rv, {notes: typed()});
  const logVisit = () =>
    create('visit', {
      rvId: rv.id,
      visitedAt: addDays(today, -dice.below(120)),
      outcome: dice.pick(OUTCOMES),
      topic: typed(),
    });
  if (rv.id === calledOn) {
    return logVisit();
  }
  const choices = [
    ...[tap, tap, tap, annotate, annotate, annotate, annotate, logVisit, logVisit, newRv],
    ...[saveOpenForm, saveOpenForm],
    () => change('update', 'returnVisit', rv, {contact: dice.oneIn(3) ? null : typed()}),
    () => change('update', 'returnVisit', rv, {alias: typed(), notes: typed()}),
    () => change('update', 'returnVisit', rv, {lat: dice.below(90), lng: dice.below(180)}),
    () => change('update', 'returnVisit', rv, {archived: rv.status !== 'archived'}),
    () => change('delete', 'returnVisit', {...record, id: rv.id}),
    () => change('update', 'visit', dice.pick(visits), {topic: typed(), outcome: dice.pick(OUTCOMES)}),
    () => change('delete', 'visit', dice.pick(visits)),
    () => create('interventionNote', {rvId: rv.id, text: typed()}),
    () => change('update', 'interventionNote', dice.pick(record.interventionNotes), {text: typed()}),
    () => change('update', 'user', account.me, {displayName: typed()}),
    () => create('availabilitySlot', {weekday: dice.below(7), startMin: 540, endMin: 720}),
  ];
  return dice.pick(choices)() || annotate();
}
