import {randomUUID} from 'node:crypto';
import type {Change, Entity, Fields, Op, Pull} from '@rvt/rules';
import type {BuiltServer} from './server.ts';

/** An account driven over HTTP, to set a scene and to see what the server holds. */
export class Person {
  id = '';
  readonly email: string;
  private token = '';

  constructor(
    private readonly server: BuiltServer,
    readonly name: string,
  ) {
    this.email = `${randomUUID().slice(0, 8)}@example.org`;
  }

  async signIn(): Promise<this> {
    const {email} = this;
    const code = await this.server.codeFor(email, () => this.call('POST', '/auth/code', {email}));
    const {accessToken, user} = await this.call('POST', '/auth/verify', {email, code});
    this.token = accessToken;
    this.id = user.id;
    return this;
  }

  request(method: string, route: string, body?: unknown): Promise<Response> {
    const headers = {
      authorization: `Bearer ${this.token}`,
      ...(body !== undefined && {'content-type': 'application/json'}),
    };
    return fetch(this.server.url + route, {method, headers, body: JSON.stringify(body)});
  }

  /** The reply's JSON. It throws on a refusal. */
  async call(method: string, route: string, body?: unknown) {
    const reply = await this.request(method, route, body);
    if (!reply.ok) {
      throw new Error(`${method} ${route} answered ${reply.status}: ${await reply.text()}`);
    }
    return reply.status === 204 ? undefined : reply.json();
  }

  pull(): Promise<Pull> {
    return this.call('GET', '/sync');
  }

  /** Sends edits in batches. It throws if any is refused. */
  async push(edits: (Pick<Change, 'op' | 'entity' | 'id' | 'fields'> & {updatedAt?: string})[]): Promise<void> {
    for (let from = 0; from < edits.length; from += 500) {
      const sentAt = this.server.now().toISOString();
      const changes = edits.slice(from, from + 500).map(edit => ({changeId: randomUUID(), updatedAt: sentAt, ...edit}));
      const {results} = await this.call('POST', '/sync', {sentAt, changes});
      const refused = results.find((result: {status: number}) => result.status !== 200);
      if (refused) {
        throw new Error(`A change was refused: ${JSON.stringify(refused)}`);
      }
    }
  }

  async write<E extends Entity>(op: Op, entity: E, id: string, fields: Partial<Fields[E]> = {}): Promise<string> {
    await this.push([{op, entity, id, fields}]);
    return id;
  }

  addRv(fields: Partial<Fields['returnVisit']> & {alias: string}): Promise<string> {
    return this.write('create', 'returnVisit', randomUUID(), {locationText: 'Green door by the footbridge', ...fields});
  }

  logVisit(rvId: string, daysAgo: number, fields: Partial<Fields['visit']> = {}): Promise<string> {
    return this.write('create', 'visit', randomUUID(), {
      rvId,
      visitedAt: this.server.day(-daysAgo),
      outcome: 'met',
      ...fields,
    });
  }

  /** Takes a loan all the way to its introduction, and gives its id. */
  async lend(rvId: string, to: Person, days: number): Promise<string> {
    const {id} = await this.call('POST', '/transfers', {
      rvId,
      toId: to.id,
      kind: 'temporary',
      endsAt: this.server.day(days),
    });
    await to.call('POST', `/transfers/${id}/accept`);
    await this.logVisit(rvId, 0, {isIntroduction: true, partnerId: to.id});
    return id;
  }
}
