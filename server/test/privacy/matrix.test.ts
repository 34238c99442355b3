/** Raw SQL as rv_member, with none of the server's TypeScript in the way. */
import {engines, type TestServer} from '../support/index.ts';
import {create, granted, startInThePast, write} from './actions.ts';
import {probe, wasStopped, type Attempt} from './probe.ts';
import {OPERATIONS, rightsIn, type Operation, type Row} from './rights.ts';
import {ACTIVE, AUDIENCES, buildScene, EVERYONE, SIGNED_IN, type Scene} from './scene.ts';

const FRESH = `jsonb_build_object(
  'id', gen_random_uuid(), 'change_id', gen_random_uuid(), 'partner_id', NULL, 'created_at', app.now())`;
const valuesOf = (table: string, columns: string, row = '$1') =>
  `SELECT ${columns} FROM jsonb_populate_record(NULL::${table}, ${row})`;

const STATEMENTS: Record<Operation, (table: string, columns: string) => string> = {
  select: table => `SELECT FROM ${table} t WHERE to_jsonb(t) = $1`,
  insert: (table, columns) =>
    `INSERT INTO ${table} (${columns}) OVERRIDING SYSTEM VALUE ${valuesOf(table, columns, `$1 || ${FRESH}`)}`,
  update: (table, columns) =>
    `UPDATE ${table} SET (${columns}) = (${valuesOf(table, columns)}) WHERE CURRENT OF target`,
  delete: table => `DELETE FROM ${table} WHERE CURRENT OF target`,
};

describe.each(engines)('on the %s database', engine => {
  let server: TestServer;
  let scene: Scene;
  let everyone: Record<string, string>;
  const rights = rightsIn(() => scene);

  beforeAll(async () => {
    server = await startInThePast({engine});
    scene = await buildScene(server);
    everyone = Object.fromEntries(EVERYONE.map(name => [name, scene.people[name]?.id ?? '']));
    const {id} = await granted(create(scene.people.loner, 'returnVisit', {alias: 'Gone', locationText: 'Gone'}));
    await granted(write(scene.people.loner, 'delete', 'returnVisit', id));
    await server.signIn('loner@example.org');
    await server.sql('INSERT INTO private.restores VALUES ($1, $1, true)', ['2000-01-01']);
    await server.sql('UPDATE private.backups SET failing_from = $1', ['2000-01-01']);
    // Three receipts say as much as all of them.
    await server.sql('DELETE FROM change_receipts WHERE ctid NOT IN (SELECT ctid FROM change_receipts LIMIT 3)');
  });
  afterAll(() => server.close());

  const columnsOf = async (table: string): Promise<string[]> =>
    (
      await server.sql(
        `SELECT attname FROM pg_attribute WHERE attrelid = $1::regclass AND attnum > 0 AND NOT attisdropped AND attidentity = ''`,
        [table],
      )
    ).map(column => column.attname);

  const writable = (table: string, operation: Operation) =>
    rights[table][operation === 'insert' ? 'insertable' : 'updatable']?.split(' ') ?? [];

  /** Every person on every row, split by whether they have the right. */
  async function cell(table: string, operation: Operation, sabotage?: string) {
    const columns = writable(table, operation).slice(0, operation === 'update' ? 1 : undefined);
    const attempts = await probe(
      server,
      `${table} t`,
      STATEMENTS[operation](table, columns.join()),
      everyone,
      sabotage,
    );
    const may = ({person, row}) => rights[table][operation]![1](row).includes(person);
    return {allowed: attempts.filter(may), denied: attempts.filter(attempt => !may(attempt))};
  }

  async function expectCallers(call: string, allowed: string[], sabotage?: string) {
    const [lent] = await server.sql(
      `SELECT (SELECT id FROM visits WHERE rv_id = $1 LIMIT 1) AS visits,
          (SELECT id FROM intervention_notes WHERE rv_id = $1 LIMIT 1) AS intervention_notes`,
      [scene.rvs.lent],
    );
    const lists = {rv: scene.rvs, to: scene.transfers, lent};
    const statement = call.replace(
      /\{(?:(rv|to|lent) )?(\w+)\}/g,
      (_, list, name) => `'${list ? lists[list][name] : (everyone[name] ?? scene[name])}'`,
    );
    const attempts = await probe(server, 'users t LIMIT 1', `SELECT FROM app.${statement}`, everyone, sabotage);
    expect(
      attempts.filter(attempt => !wasStopped(attempt)).map(({person, outcome}) => `${person}: ${outcome}`),
    ).toEqual(EVERYONE.filter(name => allowed.includes(name)).map(name => `${name}: done`));
  }

  test('cannot gain a table that this matrix leaves out', async () => {
    const tables = await server.sql('SELECT relid::regclass::text AS name FROM pg_stat_user_tables');
    expect(tables.map(({name}) => name).sort()).toEqual(Object.keys(rights).sort());
  });

  describe.each(Object.keys(rights))('%s', table => {
    for (const operation of OPERATIONS) {
      const [who] = rights[table][operation] ?? [];
      if (!who) {
        test(`cannot ${operation} as anyone`, async () => {
          const statement = STATEMENTS[operation](table, (await columnsOf(table))[0]);
          const attempts = await probe(server, `${table} t LIMIT 1`, statement, everyone);
          expect(attempts.map(({outcome}) => outcome)).toEqual(EVERYONE.map(() => 'no privilege'));
        });
        continue;
      }

      let tried: ReturnType<typeof cell>;
      test(`can ${operation} as ${who}`, async () => {
        const {allowed} = await (tried ??= cell(table, operation));
        expect(allowed).not.toEqual([]);
        expect(allowed.filter(({outcome}) => outcome !== 'done')).toEqual([]);
      });

      test(`cannot ${operation} as anyone else`, async () => {
        const {denied} = await (tried ??= cell(table, operation));
        expect(denied).not.toEqual([]);
        expect(denied.filter(attempt => !wasStopped(attempt))).toEqual([]);
      });
    }

    test('cannot write a column that is the server’s to set', async () => {
      for (const operation of ['insert', 'update'] as const) {
        const open = writable(table, operation);
        const held = await server.sql(
          `SELECT name FROM unnest($2::text[]) name WHERE has_column_privilege('rv_member', $1, name, $3)`,
          [table, await columnsOf(table), operation],
        );
        expect(held.map(({name}) => name).sort()).toEqual(open.sort());
      }
    });
  });

  test('cannot pass this matrix with any one policy opened to everyone', async () => {
    const policies = await server.sql('SELECT tablename, policyname, cmd, qual, with_check FROM pg_policies');
    const unnoticed: string[] = [];
    for (const {tablename, policyname, cmd, qual, with_check} of policies) {
      const clauses = `${qual ? 'USING (true)' : ''} ${with_check ? 'WITH CHECK (true)' : ''}`;
      const operation = cmd === 'ALL' ? 'select' : cmd.toLowerCase();
      const {denied} = await cell(tablename, operation, `ALTER POLICY ${policyname} ON ${tablename} ${clauses}`);
      if (denied.every(wasStopped)) {
        unnoticed.push(`${policyname} on ${tablename}`);
      }
    }
    expect(policies.length).toBeGreaterThan(20);
    expect(unnoticed).toEqual([]);
  });

  test.each(['transfers', 'partner_requests'])('cannot read an old group’s %s from a new group', async table => {
    const {removed, otherAdmin} = everyone;
    const joinAnother = `UPDATE users SET membership = 'active',
      group_id = (SELECT id FROM groups WHERE created_by = '${otherAdmin}') WHERE id = '${removed}'`;
    const {denied} = await cell(table, 'select', joinAnother);
    expect(denied.filter(({person, row}) => person === 'removed' && row.to_id === removed)).not.toEqual([]);
    expect(denied.filter(attempt => !wasStopped(attempt))).toEqual([]);
  });

  test('cannot read an unapproved suggestion as its recipient, even one who sees the RV', async () => {
    const suggestion = `id = '${scene.transfers.suggestedTo}'`;
    const attempts = await probe(
      server,
      `transfers t WHERE ${suggestion}`,
      `SELECT FROM transfers WHERE ${suggestion}`,
      everyone,
      `UPDATE transfers SET to_id = '${everyone.admin}' WHERE ${suggestion}`,
    );
    expect(attempts.filter(attempt => !wasStopped(attempt)).map(({person}) => person)).toEqual(['overseer', 'owner']);
  });

  test.each([
    ['expired', '2 days', '0', ['owner', 'expiredHolder']],
    ['expired', '2 days', '13 days', ['owner', 'expiredHolder']],
    ['expired', '2 days', '14 days', ['owner']],
    ['expired', '1 hour', '0', ['owner']],
    ['expired', '200 days', '0', ['owner']],
    // Its last holder was removed from the group a day ago.
    ['plain', '2 days', '0', ['owner']],
    ['inherited', '200 days', '0', ['owner']],
    ['inherited', '200 days', '-90 days', ['owner', 'formerOwner']],
  ])(
    'cannot log a visit to the %s RV made %s ago, and sent %s from now, except as %j',
    async (rv, age, wait, allowed) => {
      const attempts = await probe(
        server,
        'users t LIMIT 1',
        `INSERT INTO visits (rv_id, visited_at, outcome, created_at)
        VALUES ('${scene.rvs[rv]}', '2001-01-01', 'met', app.now() - interval '${wait}' - interval '${age}')`,
        everyone,
        `SELECT set_config('app.now', (app.now() + interval '${wait}')::text, true)`,
      );
      expect(attempts.filter(attempt => !wasStopped(attempt)).map(({person, outcome}) => [person, outcome])).toEqual(
        allowed.map(name => [name, 'done']),
      );
    },
  );

  describe('while the group is paused after a restore', () => {
    const PAUSE = 'SELECT private.pause_group(id) FROM groups';
    const reached = (attempts: Attempt[]) =>
      attempts.filter(attempt => !wasStopped(attempt)).map(({person, row}) => `${person} ${row.id ?? row.transfer_id}`);
    const UNDER_AN_RV = ['return_visits', 'visits', 'intervention_notes', 'transfers', 'partner_requests', 'alerts'];

    test.each([...UNDER_AN_RV, 'suggestion_reasons'])(
      'can reach %s only as the owner, and as before once it is confirmed',
      async table => {
        const ownerOf = (row: Row) =>
          AUDIENCES[Object.keys(AUDIENCES).find(name => [row.id, row.rv_id].includes(scene.rvs[name])) ?? 'plain']
            .owner;
        for (const operation of OPERATIONS.filter(
          one => rights[table][one] && `${one} ${table}` !== 'insert return_visits',
        )) {
          const {allowed, denied} = await cell(table, operation, PAUSE);
          expect(reached([...allowed, ...denied])).toEqual(
            reached(allowed.filter(({person, row}) => person === ownerOf(row)).map(one => ({...one, outcome: 'done'}))),
          );
        }
        const {allowed, denied} = await cell(table, 'select', `${PAUSE}; UPDATE groups SET paused = false`);
        expect([allowed.filter(wasStopped), reached(denied)]).toEqual([[], []]);
      },
    );

    test('can read only the news of one’s own standing', async () => {
      const {allowed, denied} = await cell('news', 'select', PAUSE);
      const ofStanding = allowed.filter(({row}) => row.group_id === null);
      expect(ofStanding.length).toBeLessThan(allowed.length);
      expect(reached([...allowed, ...denied])).toEqual(reached(ofStanding.map(one => ({...one, outcome: 'done'}))));
    });

    test.each<[string, string[]]>([
      ['members() WHERE id = {owner}', ['admin', 'owner']],
      ['members() WHERE id = {admin}', ACTIVE],
      ['members() WHERE "homeArea" IS NOT NULL', []],
      ['partner_fits({rv lent})', []],
      ['invite_partner({rv lent}, {fellow})', []],
      ['answer_partner_request({invitation}, true)', []],
      ["propose_transfer({rv plain}, {fellow}, 'permanent')", []],
      ["propose_transfers(ARRAY[{rv plain}]::uuid[], {fellow}, 'permanent')", []],
      ["move_invitation({invitation}, '2002-01-01', NULL)", []],
      ["act_on_transfer({to proposedTo}, 'accept')", []],
      ["act_on_transfer({to holder}, 'return')", ['owner']],
      ["act_on_member({overseer}, 'remove')", ['admin']],
      ["set_areas('{}')", []],
      ['confirm_members()', ['admin', 'otherAdmin']],
    ])('cannot call %s except as %j', (call, allowed) => expectCallers(call, allowed, PAUSE));
  });

  test('cannot become an overseer through a temporary table that is named like a real one', async () => {
    const seen = await server.database.asMember(everyone.fellow)(query =>
      query(`
        CREATE TEMP TABLE users ON COMMIT DROP AS SELECT id, group_id, membership, 'overseer' AS role FROM users;
        SET LOCAL search_path = pg_temp, public;
        SELECT app.overseen_group() AS overseen, (SELECT role FROM users),
          EXISTS (SELECT FROM return_visits WHERE id = '${scene.rvs.plain}') AS sees`),
    );
    expect(seen).toEqual([{overseen: null, role: 'overseer', sees: false}]);
  });

  describe('functions that run past the policies', () => {
    const GROUPLESS = ['removed', 'loner'];
    const ADMINS = ['admin', 'otherAdmin'];
    const butAdmin = SIGNED_IN.filter(name => name !== 'admin');

    const letGo = (entity: string, table: string) =>
      `let_go_under_tended(jsonb_populate_record(NULL::app.change, jsonb_build_object('entity', '${entity}', 'id', {lent ${table}}))) t WHERE t`;

    /** Each call, and all for whom it gives a row. `{name}` is that person's id, or the id of that RV or transfer. */
    const CALLS: Record<string, string[]> = {
      'account_state() WHERE revision IS NOT NULL': SIGNED_IN,
      'take_turn()': SIGNED_IN,
      [letGo('visit', 'visits')]: ['owner', 'holder'],
      [letGo('interventionNote', 'intervention_notes')]: ['owner', 'holder'],
      "tended_lately({rv expired}, app.now() - interval '2 days') t WHERE t": ['expiredHolder'],
      'members() WHERE id = {owner}': ACTIVE,
      'members() WHERE id = {pending}': ['admin'],
      'members() WHERE id = {removed}': [],
      'members() WHERE email IS NOT NULL': ['admin'],
      "members() WHERE email IS NOT NULL AND membership = 'active'": [],
      'members() WHERE "homeArea" IS NOT NULL': [...ADMINS, 'overseer'],
      "create_group('New')": GROUPLESS,
      'join_group({joinCode})': [...GROUPLESS, 'pending'],
      'renew_join_code()': ADMINS,
      'backups_failing() failing WHERE failing': ADMINS,
      'restores()': SIGNED_IN,
      'kept_shares() WHERE rv_key = right({rv inherited}, 12)': ['formerOwner'],
      "stop_counting('{}')": SIGNED_IN,
      'confirm_members()': ADMINS,
      'claim_visits(ARRAY(SELECT id FROM visits))': [],
      "act_on_member({pending}, 'approve')": ['admin'],
      "act_on_member({pending}, 'decline')": ['admin'],
      "act_on_member({fellow}, 'decline')": [],
      "act_on_member({fellow}, 'promote')": ['admin'],
      "act_on_member({overseer}, 'demote')": ['admin'],
      "act_on_member({fellow}, 'remove')": ['admin'],
      "act_on_member({removed}, 'approve')": [],
      "act_on_member({pending}, 'promote')": [],
      'leave_group({pending})': butAdmin,
      'delete_account(true, {otherAdmin})': butAdmin,
      "propose_transfer({rv plain}, {fellow}, 'permanent')": ['owner', 'admin', 'overseer'],
      "propose_transfer({rv plain}, {pending}, 'permanent')": [],
      "propose_transfer({rv plain}, {otherAdmin}, 'permanent')": [],
      "propose_transfer({rv lent}, {fellow}, 'permanent')": ['admin', 'overseer'],
      "act_on_transfer({to suggestedTo}, 'approve')": ['owner'],
      "act_on_transfer({to suggestedTo}, 'accept')": [],
      "act_on_transfer({to suggestedTo}, 'decline')": ['owner'],
      "act_on_transfer({to suggestedTo}, 'cancel')": ['owner', 'overseer'],
      "act_on_transfer({to proposedTo}, 'accept')": ['proposedTo'],
      "act_on_transfer({to acceptedBy}, 'decline')": ['acceptedBy'],
      "act_on_transfer({to forwardedTo}, 'cancel')": ['owner'],
      "act_on_transfer({to holder}, 'return')": ['owner', 'holder'],
      "act_on_transfer({to cancelledFor}, 'accept')": [],
      "act_on_transfer({to expiredHolder}, 'accept')": [],
      "propose_transfers(ARRAY[{rv plain}, {rv inherited}]::uuid[], {fellow}, 'permanent')": [
        'owner',
        'admin',
        'overseer',
      ],
      "propose_transfers(ARRAY[{rv plain}, {rv foreign}]::uuid[], {fellow}, 'permanent')": [],
      "propose_transfers(ARRAY[{rv proposed}]::uuid[], {proposedTo}, 'permanent', NULL, 'I am away')": [
        'owner',
        'admin',
        'overseer',
      ],
      'keep_return_visit({rv lent})': ['owner'],
      "mark_seen(ARRAY['card'])": SIGNED_IN,
      'partner_fits({rv lent})': ['owner', 'holder'],
      'partner_fits({rv expired})': ['owner'],
      'partner_fits({rv waiting})': [],
      'invite_partner({rv lent}, {fellow})': ['owner', 'holder'],
      'invite_partner({rv lent}, {pending})': [],
      'answer_partner_request({invitation}, true)': ['partner'],
      'back_out_of_invitation({invitation})': ['partner'],
      'withdraw_invitation({invitation})': ['owner'],
      "move_invitation({invitation}, '2002-01-01', NULL)": ['owner'],
    };

    /** These run as their caller, but the policies rest on their answers, or they call those above. */
    const HELPERS: Record<string, string[]> = {
      'active_group() g WHERE g IS NOT NULL': [...ACTIVE, 'otherAdmin'],
      'overseen_group() g WHERE g IS NOT NULL': [...ADMINS, 'overseer'],
      'administered_group() g WHERE g IS NOT NULL': ADMINS,
      "mark_read('{}')": SIGNED_IN,
      "act_on_transfers(ARRAY[{to proposedTo}, {to suggestedTo}]::uuid[], 'accept')": ['proposedTo'],
      "act_on_transfers(ARRAY[{to proposedTo}, {to acceptedBy}]::uuid[], 'cancel')": ['owner'],
    };

    test.each(Object.entries({...CALLS, ...HELPERS}))('cannot call %s without the right', (call, allowed) =>
      expectCallers(call, allowed),
    );

    test('cannot call one that is not tried here', async () => {
      const callable = await server.sql(
        `SELECT proname FROM pg_proc WHERE prosecdef AND has_function_privilege('rv_member', oid, 'EXECUTE')`,
      );
      const tried = Object.keys(CALLS).map(call => call.split('(')[0]);
      expect(new Set(callable.map(({proname}) => proname))).toEqual(new Set(tried));
    });
  });
});
