/** Who sees what, stated a second time. It shares no code with the server, so that the two can disagree. */

export interface Group {
  joinCode: string;
  admin: Person;
  /** After a restore, until its admin confirms it. */
  paused?: boolean;
}

export interface Person {
  id: string;
  group: Group | null;
  standing: 'none' | 'pending' | 'publisher' | 'overseer';
  /** The last thing that someone else did to their standing, until they have read of it. */
  lastTold?: string;
}

export interface Rv {
  id: string;
  owner: Person;
  visits: string[];
  notes: string[];
  transfers: Transfer[];
  invitations: Invitation[];
}

export interface Addressed {
  id: string;
  from: Person;
  to: Person;
  group: Group;
}

export interface Invitation extends Addressed {
  day: string | null;
  /** The last day of an accepted one that names none. */
  goodUntil?: string;
  /** Once its day has passed, one that was accepted is as much over as the rest. */
  stage: 'pending' | 'accepted' | 'over';
}

export interface Transfer extends Addressed {
  /** Null for a permanent transfer. */
  lastDay: string | null;
  suggestedBy: Person | null;
  approved: boolean;
  stage: 'proposed' | 'accepted' | 'introduced' | 'lent' | 'over';
}

/** A moment at which someone looked after an RV, and the day on which they stopped, or else today. */
export interface Stint {
  person: Person;
  rv: Rv;
  during: string;
  endedOn: string;
}

export const activeGroup = (person: Person): Group | null =>
  person.standing === 'publisher' || person.standing === 'overseer' ? person.group : null;

export const together = (a: Person, b: Person): boolean => activeGroup(a) !== null && activeGroup(a) === activeGroup(b);

export const isPaused = (person: Person): boolean => person.group?.paused === true;

export const oversees = (person: Person, rv: Rv): boolean =>
  person.standing === 'overseer' && together(person, rv.owner) && !isPaused(person);

export const isAdmin = (person: Person): boolean => person.group?.admin === person;

export const openTransfer = (rv: Rv): Transfer | undefined =>
  rv.transfers.find(transfer => transfer.approved && transfer.stage !== 'over');

export const isAddressedTo = (person: Person, row: Addressed | Transfer): boolean =>
  row.to === person && activeGroup(person) === row.group && !isPaused(person) && (!('approved' in row) || row.approved);

const isKeptFrom = (person: Person, row: Addressed | Transfer): boolean =>
  'approved' in row && !row.approved && row.to === person && row.suggestedBy !== person;

const ids = (rows: {id: string}[]) => rows.map(row => row.id).sort();

export class Model {
  people: Person[] = [];
  rvs: Rv[] = [];
  stints: Stint[] = [];

  noteStints(now: string): void {
    for (const rv of this.rvs) {
      for (const person of this.people.filter(one => this.tends(one, rv))) {
        this.stints = this.stints.filter(stint => stint.person !== person || stint.rv !== rv);
        this.stints.push({person, rv, during: now, endedOn: now.slice(0, 10)});
      }
    }
  }

  stintOf(person: Person, rv: Rv): Stint | undefined {
    return this.stints.find(stint => stint.person === person && stint.rv === rv);
  }

  holds(person: Person, rv: Rv): boolean {
    const loan = openTransfer(rv);
    return loan?.stage === 'lent' && loan.to === person && !isPaused(person);
  }

  tends(person: Person, rv: Rv): boolean {
    return rv.owner === person || this.holds(person, rv);
  }

  sees(person: Person, rv: Rv): boolean {
    return this.tends(person, rv) || oversees(person, rv);
  }

  sightOf(person: Person) {
    const seen = this.rvs.filter(rv => this.sees(person, rv));
    const seenOrAddressed = (list: 'transfers' | 'invitations') =>
      ids(
        this.rvs.flatMap(rv =>
          rv[list].filter(row => (seen.includes(rv) && !isKeptFrom(person, row)) || isAddressedTo(person, row)),
        ),
      );
    return {
      returnVisits: ids(seen),
      visits: seen.flatMap(rv => rv.visits).sort(),
      interventionNotes: seen.flatMap(rv => rv.notes).sort(),
      transfers: seenOrAddressed('transfers'),
      partnerRequests: seenOrAddressed('invitations'),
      members: ids(
        this.people.filter(
          other =>
            (together(person, other) && (!isPaused(person) || other === person || isAdmin(other))) ||
            (isAdmin(person) && other.group === person.group),
        ),
      ),
    };
  }

  settleInvitations(today: string): void {
    for (const rv of this.rvs) {
      const loan = openTransfer(rv);
      for (const invitation of rv.invitations) {
        const {from, to, group, day, goodUntil} = invitation;
        const inHand = from === rv.owner || (loan?.stage === 'lent' && loan.to === from);
        if (
          !inHand ||
          (day ?? goodUntil ?? today) < today ||
          activeGroup(from) !== group ||
          activeGroup(to) !== group
        ) {
          invitation.stage = 'over';
        }
      }
    }
  }

  fellowsOf(person: Person): Person[] {
    return this.people.filter(other => other !== person && together(person, other));
  }

  depart(person: Person, successor?: Person): void {
    const group = person.group;
    const groupEnds = isAdmin(person) && !successor;
    if (isAdmin(person) && successor) {
      group!.admin = successor;
      Object.assign(successor, {standing: 'overseer', lastTold: 'made_admin'});
    }
    for (const leaver of groupEnds ? this.people.filter(other => other.group === group) : [person]) {
      Object.assign(leaver, {group: null, standing: 'none'}, leaver !== person && {lastTold: 'group_ended'});
      this.stints = this.stints.filter(stint => stint.person !== leaver);
    }
    this.end(({from, to, suggestedBy, approved}) => [from, to, !approved && suggestedBy].includes(person));
  }

  complete(rv: Rv): void {
    const transfer = openTransfer(rv)!;
    if (isPaused(rv.owner)) {
      transfer.stage = 'introduced';
    } else if (transfer.lastDay) {
      transfer.stage = 'lent';
      for (const invitation of rv.invitations) {
        if (invitation.to !== transfer.to && (invitation.day ?? '') <= transfer.lastDay) {
          invitation.stage = 'over';
        }
      }
    } else {
      rv.owner = transfer.to;
      this.end(other => rv.transfers.includes(other));
    }
  }

  end(isEnded: (transfer: Transfer) => boolean): void {
    for (const transfer of this.rvs.flatMap(rv => rv.transfers).filter(isEnded)) {
      transfer.stage = 'over';
    }
  }
}
