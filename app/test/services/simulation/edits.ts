/** What a user might do next, given what their phone shows. Rights are left for the server to judge. */
import {INTEREST_LEVELS, OUTCOMES, addDays} from '@rvt/rules';

export function nextEdit(phone, dice) {
  const {account, records} = phone.snapshot;
  const today = new Date().toISOString().slice(0, 10);
  const typed = () => `typed ${dice.uuid().slice(0, 13)} 李明 🙂`;
  const create = (entity, fields) => ({edit: {op: 'create', entity, id: dice.uuid(), fields}});
  const change = (op, entity, saw, fields = {}) => saw && {edit: {op, entity, id: saw.id, fields}, saw};
  const newRv = () => create('returnVisit', {alias: typed(), locationText: typed()});

  const record = dice.pick([...records.values()].sort((a, b) => a.rv.id.localeCompare(b.rv.id)));
  if (!record) {
    return newRv();
  }
  const {rv, visits, transfers} = record;
  const accepted = transfers.find(({state, fromId}) => state === 'accepted' && fromId === account.me.id);
  if (accepted) {
    const fields = {rvId: rv.id, visitedAt: today, outcome: 'met', partnerId: accepted.toId, isIntroduction: true};
    return create('visit', fields);
  }

  const tap = () => change('update', 'returnVisit', rv, {interest: dice.pick(INTEREST_LEVELS)});
  const annotate = () => change('update', 'returnVisit', rv, {notes: typed()});
  const logVisit = () =>
    create('visit', {
      rvId: rv.id,
      visitedAt: addDays(today, -dice.below(120)),
      outcome: dice.pick(OUTCOMES),
      topic: typed(),
    });
  const choices = [
    ...[tap, tap, tap, annotate, annotate, annotate, annotate, logVisit, logVisit, newRv],
    () => change('update', 'returnVisit', rv, {alias: typed(), notes: typed()}),
    () => change('update', 'returnVisit', rv, {lat: dice.below(90), lng: dice.below(180)}),
    () => change('update', 'returnVisit', rv, {archived: rv.status !== 'archived'}),
    () => dice.oneIn(2) && change('delete', 'returnVisit', rv),
    () => change('update', 'visit', dice.pick(visits), {topic: typed(), outcome: dice.pick(OUTCOMES)}),
    () => change('delete', 'visit', dice.pick(visits)),
    () => create('interventionNote', {rvId: rv.id, text: typed()}),
    () => change('update', 'user', account.me, {displayName: typed()}),
    () => create('availabilitySlot', {weekday: dice.below(7), startMin: 540, endMin: 720}),
  ];
  return dice.pick(choices)() || annotate();
}
