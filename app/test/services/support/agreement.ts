import assert from 'node:assert/strict';

const UNDER_AN_RV = ['visits', 'transfers', 'partnerRequests', 'alerts', 'interventionNotes'];

const byId = rows => Object.fromEntries(rows.map(({pending, ...row}) => [row.id, pending ? 'pending' : row]));

/** The phone shows, and stores, exactly what a whole pull gives its user. */
export function assertAgrees(phone, pull) {
  const {account, records, queue, restore} = phone.snapshot;
  const onPhone = [...records.values()];
  const shown = {
    me: account.me,
    group: account.group,
    members: byId(account.members),
    availabilitySlots: byId(account.availabilitySlots),
    returnVisits: byId(onPhone.map(({rv, pending}) => ({...rv, pending}))),
    ...Object.fromEntries(
      UNDER_AN_RV.map(list => [list, byId([...onPhone.flatMap(record => record[list]), ...(account[list] ?? [])])]),
    ),
  };
  const expected = Object.keys(shown).map(part => [part, Array.isArray(pull[part]) ? byId(pull[part]) : pull[part]]);
  // Through JSON, because Jest gives each module's objects a prototype of their own.
  const plain = value => JSON.parse(JSON.stringify(value));
  assert.deepEqual(plain(shown), plain(Object.fromEntries(expected)));
  assert.deepEqual([queue.length, restore.unsettled], [0, false]);
  assert.equal(
    [...account.transfers, ...account.partnerRequests].filter(({rvId}) => records.has(rvId)).length,
    0,
    'A request is listed both under its RV and apart from it',
  );
  const folder = JSON.parse(phone.stored.get('user'));
  assert.equal([...phone.stored.keys()].filter(key => key.startsWith(`${folder}rv/`)).length, records.size);
}
