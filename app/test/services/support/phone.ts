/** The app's real client on a made-up phone: only storage, the keychain, the clock and the radio are stand-ins. */
import {randomUUID} from 'node:crypto';
import axios, {AxiosError} from 'axios';
import {createClient} from '../../../src/services/client';
import {createCell} from '../../../src/services/observable';

const SQLITE_VARIABLES = 999;
const sendOverHttp = axios.getAdapter('http');
const never = new Promise<never>(() => {});

export const noAnswer = () => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK'));
export const timedOut = () => Promise.reject(new AxiosError('timeout', 'ETIMEDOUT'));
export const answer = (status, data) => ({status, data, headers: {}});
export const portalPage = (status = 200) => answer(status, '<html>Accept our terms to use this Wi-Fi</html>');
export const outage = () => answer(503, {error: {code: 'unavailable', message: 'Try again shortly.'}});

const clearNetwork = (_route, send, _request) => send();

export class Phone {
  stored = new Map<string, string>();
  secret: string | null = null;
  connected = createCell(true);
  foreground = createCell(true);
  clockError = 0;
  /** How long the phone has slept, which its steady clock does not count. */
  slept = 0;
  deviceName = 'Pixel 8';
  timeZone = 'UTC';
  newId: () => string = randomUUID;
  /** Stands between the app and the server. It gets `POST /sync`, a function that really sends, and the request. */
  network = clearNetwork;
  /** Stands between the app and its storage. It gets `read`, `write` or `remove`, and a function that does it. */
  disk = (_kind, perform, _keys) => perform();
  /** Since the last launch. */
  routes: string[] = [];
  timers = new Set<{delay: number; action: () => void}>();
  reported: unknown[] = [];
  client;
  /** Resolves when the running app is killed. */
  killed: Promise<void>;
  kill = () => {};

  constructor(public server) {}

  /** Starts the app afresh on what the phone has stored. Whatever the last process was doing is never finished. */
  async launch() {
    this.kill();
    let alive = true;
    this.killed = new Promise(resolve => (this.kill = () => ((alive = false), resolve())));
    this.routes = [];
    const timers = (this.timers = new Set());
    const whileAlive = async work => {
      const [outcome] = await Promise.allSettled([alive ? (async () => work())() : never]);
      return !alive ? never : outcome.status === 'fulfilled' ? outcome.value : Promise.reject(outcome.reason);
    };
    const onDisk = (kind, keys, perform) =>
      whileAlive(() => {
        if (keys.length > SQLITE_VARIABLES) {
          throw new Error('too many SQL variables');
        }
        return this.disk(kind, perform, keys);
      });
    const adapter = request =>
      whileAlive(() => {
        const route = `${request.method.toUpperCase()} ${request.url}`;
        this.routes.push(route);
        return this.connected.getState() ? this.network(route, () => sendOverHttp(request), request) : noAnswer();
      });

    this.client = createClient({
      storage: {
        getAllKeys: () => onDisk('read', [], () => [...this.stored.keys()]),
        getMany: keys =>
          onDisk('read', keys, () => Object.fromEntries(keys.map(key => [key, this.stored.get(key) ?? null]))),
        setMany: entries =>
          onDisk('write', Object.keys(entries), () =>
            Object.entries(entries).forEach(([key, value]) => this.stored.set(key, value)),
          ),
        removeMany: keys => onDisk('remove', keys, () => keys.forEach(key => this.stored.delete(key))),
      },
      keychain: {
        read: () => onDisk('read', [], () => this.secret),
        write: secret => onDisk('write', [], () => void (this.secret = secret)),
        clear: () => onDisk('remove', [], () => void (this.secret = null)),
      },
      http: axios.create({adapter, proxy: false}),
      connected: this.connected,
      foreground: this.foreground,
      clock: {
        now: () => new Date(Date.now() + this.clockError),
        steady: () => Date.now() - this.slept,
        timeZone: () => this.timeZone,
        after(delay, action) {
          const timer = {delay, action};
          timers.add(timer);
          return () => timers.delete(timer);
        },
      },
      newId: () => this.newId(),
      reportError: error => this.reported.push(error),
      fixedServerUrl: null,
      deviceName: this.deviceName,
    });
    await this.client.open();
    return this;
  }

  mendNetwork() {
    this.network = clearNetwork;
  }

  mendDisk() {
    this.disk = (_kind, perform) => perform();
  }

  /** The app dies at its nth write or removal from now, before that one lands. */
  dieAtWrite(nth: number) {
    this.disk = (kind, perform) => {
      if (kind === 'read' || --nth > 0) {
        return perform();
      }
      this.mendDisk();
      this.kill();
    };
  }

  async signIn(email: string) {
    await this.client.requestCode(this.server.url, email);
    await this.client.verifyCode(this.server.url, email, this.server.codeFor(email));
    return this;
  }

  get auth() {
    return this.client.getState();
  }

  get session() {
    return this.auth.session;
  }

  get snapshot() {
    return this.session.store.getState();
  }

  get status() {
    return this.session.sync.getState();
  }

  /** All that a forensic look at the phone would find. */
  get everythingStored() {
    return [...this.stored].flat().join('\n') + (this.secret ?? '');
  }

  sync() {
    return this.session.sync.now();
  }

  rv(id: string) {
    return this.snapshot.records.get(id)?.rv;
  }

  async write(op, entity, id, fields = {}) {
    await this.session.store.write({op, entity, id, fields});
    return id;
  }

  addRv(fields = {}) {
    return this.write('create', 'returnVisit', this.newId(), {alias: 'Maria', locationText: 'Blue gate', ...fields});
  }

  editRv(id, fields) {
    return this.write('update', 'returnVisit', id, fields);
  }

  logVisit(rvId, fields = {}) {
    const visitedAt = new Date().toISOString().slice(0, 10);
    return this.write('create', 'visit', this.newId(), {rvId, visitedAt, outcome: 'met', ...fields});
  }
}

/** Resolves once an observable's state passes the test. */
export const until = (observable, passes) =>
  new Promise<void>(resolve => {
    const look = () => passes(observable.getState()) && (stop(), resolve());
    const stop = observable.subscribe(look);
    look();
  });

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.org`;

export async function signedInPhone(server, email = newEmail()) {
  const phone = await new Phone(server).launch();
  await phone.signIn(email);
  await phone.sync();
  return phone;
}

/** A group, as people with their own API clients. The first is its admin and overseer. */
export async function groupOf(server, size: number) {
  const [admin, ...members] = await Promise.all(Array.from({length: size}, () => server.signIn(newEmail())));
  const {joinCode} = (await admin.post('/groups', {name: 'Riverside'})).body;
  for (const member of members) {
    await member.post('/groups/join', {joinCode});
    await admin.post(`/groups/members/${member.id}/approve`);
  }
  return [admin, ...members];
}
