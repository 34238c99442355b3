/**
 * What the users did, what the server answered, and from those alone what must be true at the end.
 * Time is the simulation's own count of moments. The server's stamps are never consulted.
 */
import assert from 'node:assert/strict';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import {checkTexts} from './texts';

const LISTS = {
  returnVisit: 'returnVisits',
  visit: 'visits',
  interventionNote: 'interventionNotes',
  availabilitySlot: 'availabilitySlots',
};

const valueOf = (row, field) => (field === 'archived' ? row.status === 'archived' : row[field]);

export class Ledger {
  moment = 0;
  /** From here on a slow request or a clock jump may have moved a stamp, up to the moment its change arrived. */
  blurredFrom = Infinity;
  readonly edits = new Map();
  /** Set by a restore. From then on phones send changes of their own making, and a resend is judged afresh. */
  beyondSaving?: string[];
  private readonly endedLoans: {rvId: string; toId: string; moment: number}[] = [];

  /** `shown` is the record as its user saw it. `outcome` stays `unknown` if the app died during the save. */
  note(phone, change, shown, settles) {
    const edit = {...change, phone, shown, settles, madeAt: this.moment, order: this.edits.size, outcome: 'unknown'};
    this.edits.set(change.changeId, edit);
    return edit;
  }

  clockJumped(phone) {
    this.blur();
    for (const edit of this.edits.values()) {
      edit.misdated ||= edit.phone === phone && edit.status === undefined;
    }
  }

  loanEnded({rvId, toId}) {
    this.endedLoans.push({rvId, toId, moment: this.moment});
  }

  blur() {
    this.blurredFrom = Math.min(this.blurredFrom, this.moment);
  }

  /** Overhears the server's verdicts, whether or not they reach the phone. */
  overhear(phone, results) {
    for (const {changeId, status, error} of results) {
      const edit = this.edits.get(changeId);
      if (this.beyondSaving) {
        Object.assign(edit ?? {}, status === 200 && {status});
        continue;
      }
      assert.equal(edit?.phone, phone, 'A phone sent a change that its user never made');
      assert.notEqual(edit.outcome, 'failed', 'A change was sent after its save had been reported as failed');
      assert.equal(status, edit.status ?? status, 'A resend got another verdict');
      edit.status = status;
      edit.refusal = error?.code;
      edit.arrivedAt ??= this.moment;
    }
  }

  private surelyBeats(later, earlier, field): boolean {
    if (later.order <= earlier.order) {
      return false;
    }
    const value = earlier.fields[field];
    const sawIt = typeof value === 'string' && value.startsWith('typed ') && later.shown?.[field] === value;
    const latestStamp = earlier.arrivedAt < this.blurredFrom ? earlier.madeAt : earlier.arrivedAt;
    return later.phone === earlier.phone || sawIt || (!later.misdated && later.madeAt > latestStamp);
  }

  /** No typed text is lost. Returns how many texts ended each way, and how many changes crossed a delete or a loan's end. */
  checkTexts(pulls, phones) {
    const edits = [...this.edits.values()];
    const isLate = ({entity, status, fields, phone, madeAt, arrivedAt}) =>
      entity === 'visit' &&
      status === 200 &&
      this.endedLoans.some(
        ({rvId, toId, moment}) =>
          rvId === fields.rvId && toId === phone.person.id && madeAt <= moment && moment < arrivedAt,
      );
    return {
      ...checkTexts(edits, pulls, phones, this.beyondSaving ?? []),
      'late visit': edits.filter(isLate).length,
      'stale delete': edits.filter(({refusal}) => refusal === 'stale_delete').length,
    };
  }

  /** Every saved change is applied, beaten by a later one, or under Not saved. Returns how many ended each way. */
  check(pulls) {
    const edits = [...this.edits.values()];
    const tally = {applied: 0, beaten: 0, notSaved: 0};
    const rows = new Map<string, object>(
      pulls.flatMap(pull => [pull.me, ...Object.values(LISTS).flatMap(list => pull[list])]).map(row => [row.id, row]),
    );

    for (const edit of edits.filter(({outcome, status}) => outcome === 'saved' || status !== undefined)) {
      assert.notEqual(edit.status, undefined, `A saved ${edit.op} of a ${edit.entity} never reached the server`);
      const kept = edit.phone.snapshot.notSaved.find(({change}) => change.changeId === edit.changeId);
      const isDone = edit.status === 200 || (edit.op === 'delete' && edit.status === 404);
      // Of the notes only what was added stays, and the promise about text covers that.
      const [shown, due] = [kept?.change, !isDone && edit].map(one => (one ? omit(one.fields, 'notes') : undefined));
      assert.deepEqual(shown, due, 'Not saved is wrong');
      tally.notSaved += Number(!isDone);
    }

    const accepted = edits.filter(({status}) => status === 200);
    const deleted = new Set(accepted.filter(({op}) => op === 'delete').map(({id}) => id));
    const alive = accepted.filter(
      ({op, id, fields}) => op === 'create' && !deleted.has(id) && !deleted.has(fields.rvId),
    );
    assert.deepEqual(
      [...rows.keys()].sort(),
      [...alive.map(({id}) => id), ...pulls.map(({me}) => me.id)].sort(),
      'The server holds other records than were created and not deleted',
    );

    for (const edit of accepted.filter(({id}) => rows.has(id))) {
      // The server decides whether a visit counts as the introduction.
      for (const field of Object.keys(edit.fields).filter(name => name !== 'isIntroduction')) {
        const rivals = accepted.filter(({id, fields}) => id === edit.id && field in fields);
        const unbeaten = rivals.filter(one => !rivals.some(other => this.surelyBeats(other, one, field)));
        const final = valueOf(rows.get(edit.id), field);
        assert.ok(
          unbeaten.some(({fields}) => isEqual(fields[field], final)),
          `${edit.entity}.${field} ended as ${JSON.stringify(final)}, not as its latest edit: ` +
            JSON.stringify(rivals.map(one => [one.phone.name, one.madeAt, one.arrivedAt, one.fields[field]])),
        );
        tally[isEqual(edit.fields[field], final) ? 'applied' : 'beaten']++;
      }
    }
    return tally;
  }
}
