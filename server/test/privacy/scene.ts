/** One of every kind of person, brought to where they stand through the API, and who may therefore see what. */
import {clock, DAY, type Person, type TestServer} from '../support/index.ts';
import {create, day, granted, introduce, write} from './actions.ts';

const OVERSEERS = ['admin', 'overseer'];
export const ACTIVE = [
  ...OVERSEERS,
  ...['owner', 'holder', 'expiredHolder', 'formerHolder', 'formerOwner', 'partner', 'fellow', 'stoodDown'],
  ...['suggestedTo', 'forwardedTo', 'proposedTo', 'acceptedBy', 'declinedBy', 'cancelledFor'],
];
export const SIGNED_IN = [...ACTIVE, 'pending', 'removed', 'otherAdmin', 'loner'];
export const EVERYONE = [...SIGNED_IN, 'nobody'];

export interface Audience {
  owner: string;
  holder?: string;
  overseers: string[];
  inOpenTransfer?: boolean;
}

const ours = {owner: 'owner', overseers: OVERSEERS};
export const AUDIENCES: Record<string, Audience> = {
  plain: ours,
  lent: {...ours, holder: 'holder', inOpenTransfer: true},
  expired: ours,
  inherited: ours,
  forwarded: {...ours, inOpenTransfer: true},
  proposed: {...ours, inOpenTransfer: true},
  accepted: {...ours, inOpenTransfer: true},
  takenAway: {owner: 'removed', overseers: []},
  waiting: {owner: 'pending', overseers: []},
  foreign: {owner: 'otherAdmin', overseers: ['otherAdmin']},
};

export const tenders = ({owner, holder}: Audience) => (holder ? [owner, holder] : [owner]);
export const viewers = (audience: Audience) => [...tenders(audience), ...audience.overseers];

/** Every field about a householder holds a mark that names its RV. */
export const markOf = (rv: string) => `MARK-${rv}-`;
export const latitudeOf = (rv: string) => Number(`12.3456${Object.keys(AUDIENCES).indexOf(rv)}7`);

export async function buildScene(server: TestServer) {
  const people: Record<string, Person> = {};
  const rvs: Record<string, string> = {};
  /** By recipient. */
  const transfers: Record<string, string> = {};

  for (const name of SIGNED_IN) {
    const person = (people[name] = await server.signIn(`${name.toLowerCase()}@example.org`));
    await granted(write(person, 'update', 'user', person.id, {displayName: name, homeLat: 43.21, homeLng: 5}));
  }
  const {admin, overseer, owner, holder, partner, pending, removed, stoodDown, formerOwner, otherAdmin} = people;
  const manage = (member: Person, action: string) => granted(admin.post(`/groups/members/${member.id}/${action}`));

  await granted(otherAdmin.post('/groups', {name: 'Hillside'}));
  const {joinCode} = await granted(admin.post('/groups', {name: 'Riverside'}));
  for (const name of [...ACTIVE.slice(1), 'removed']) {
    await granted(people[name].post('/groups/join', {joinCode}));
    await manage(people[name], 'approve');
  }
  await granted(pending.post('/groups/join', {joinCode}));
  for (const member of [overseer, stoodDown, removed, holder]) {
    await manage(member, 'promote');
  }
  for (const person of [owner, partner]) {
    await granted(create(person, 'availabilitySlot', {weekday: 6, startMin: 540, endMin: 720}));
  }

  function logVisit(author: Person, rv: string, partnerId?: string) {
    const [topic, notes] = [markOf(rv), markOf(rv)];
    return granted(create(author, 'visit', {rvId: rvs[rv], visitedAt: day(), outcome: 'met', topic, notes, partnerId}));
  }
  const addNote = (author: Person, rv: string) =>
    granted(create(author, 'interventionNote', {rvId: rvs[rv], text: markOf(rv)}));

  for (const [rv, audience] of Object.entries(AUDIENCES)) {
    const author = rv === 'inherited' ? formerOwner : people[audience.owner];
    const text = ['alias', 'locationText', 'area', 'contact', 'notes'].map(field => [field, markOf(rv)]);
    const fields = {...Object.fromEntries(text), lat: latitudeOf(rv), lng: 1};
    rvs[rv] = (await granted(create(author, 'returnVisit', fields))).id;
    await logVisit(author, rv);
  }
  for (const author of [overseer, stoodDown, removed]) {
    await addNote(author, 'plain');
  }
  await addNote(overseer, 'takenAway');
  await addNote(overseer, 'lent');
  // An author who goes on seeing the RV, but no longer as its overseer.
  await addNote(holder, 'lent');
  await manage(holder, 'demote');

  /** From the overseer it is a suggestion, and its reason is marked. */
  async function transfer(by: Person, rv: string, to: string, days: number | null, ...steps: string[]) {
    const sender = rv === 'inherited' ? formerOwner : owner;
    const terms = days ? {kind: 'temporary', endsAt: day(days)} : {kind: 'permanent'};
    const reason = by === overseer ? `${markOf(rv)} NOT-FOR-${to}` : 'I am away';
    const {id} = await granted(by.post('/transfers', {rvId: rvs[rv], toId: people[to].id, reason, ...terms}));
    transfers[to] = id;
    for (const step of steps) {
      const actor = ['approve', 'cancel'].includes(step) ? sender : people[to];
      await granted(
        step === 'introduce' ? introduce(sender, rvs[rv], people[to].id) : actor.post(`/transfers/${id}/${step}`),
      );
    }
  }
  await transfer(owner, 'plain', 'declinedBy', null, 'decline');
  await transfer(owner, 'plain', 'cancelledFor', null, 'accept', 'cancel');
  await transfer(owner, 'plain', 'formerHolder', 30, 'accept', 'introduce', 'return');
  // An author who goes on seeing the RV, but no longer as its holder.
  await transfer(owner, 'plain', 'admin', 30, 'accept', 'introduce');
  await logVisit(admin, 'plain');
  await granted(admin.post(`/transfers/${transfers.admin}/return`));
  await transfer(owner, 'plain', 'removed', 300, 'accept', 'introduce');
  await transfer(owner, 'lent', 'holder', 300, 'accept', 'introduce');
  await transfer(owner, 'expired', 'expiredHolder', 100, 'accept', 'introduce');
  await transfer(owner, 'proposed', 'proposedTo', null);
  await transfer(owner, 'accepted', 'acceptedBy', null, 'accept');
  await transfer(overseer, 'forwarded', 'forwardedTo', null, 'approve');
  await transfer(overseer, 'inherited', 'owner', null, 'approve', 'accept', 'introduce');
  await logVisit(removed, 'plain');
  await logVisit(holder, 'lent');
  await logVisit(people.expiredHolder, 'expired');

  const invite = (to: Person) =>
    granted(owner.post('/partner-requests', {rvId: rvs.plain, toId: to.id, proposedAt: day(300)}));
  const invitation = (await invite(partner)).id;
  await invite(removed);
  await granted(partner.post(`/partner-requests/${invitation}/accept`));
  await logVisit(owner, 'plain', partner.id);

  // Everything lapses, so that those who are about to lose sight have alerts to lose.
  clock.advance(100 * DAY);
  await server.runJob();
  await manage(stoodDown, 'demote');
  await manage(removed, 'remove');
  await transfer(overseer, 'plain', 'suggestedTo', null);
  // The job does not run again, so the expired loan is still on its RV.
  clock.advance(DAY);

  // Someone fumbles at the door, which leaves a row in each table of sign-in's.
  const email = 'fumbler@example.org';
  await server.anonymous.post('/auth/code', {email, joinCode: 'OOOOOOOO'});
  await server.anonymous.post('/auth/code', {email});
  await server.anonymous.post('/auth/verify', {email, code: '000000'});

  return {people, rvs, transfers, invitation, joinCode};
}
export type Scene = Awaited<ReturnType<typeof buildScene>>;
