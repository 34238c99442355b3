import {handOver, onEachEngine, outcome} from '../support/world.ts';

const me = async person => (await person.pull()).me;
const NO_GROUP = {groupId: null, membership: null, role: 'publisher'};

onEachEngine(world => {
  test("a group's founder is its admin, and their RVs come into it", async () => {
    const ann = await world.person();
    const id = await ann.addRv();
    const {body: group} = await ann.post('/groups', {name: 'Riverside'});
    expect(group).toMatchObject({name: 'Riverside', createdBy: ann.id, areas: []});
    expect(group.joinCode).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
    expect(await me(ann)).toMatchObject({groupId: group.id, membership: 'active', role: 'overseer'});
    expect((await ann.rv(id)).groupId).toBe(group.id);
  });

  test('someone who joins is pending, known only to the admin, and unseen until approved', async () => {
    const {admin, ann, joinCode, id: groupId} = await world.group();
    await admin.onMember(ann, 'promote');
    const cy = await world.person('Cy');
    const id = await cy.addRv();
    const typed = ` ${joinCode.slice(0, 4)}-${joinCode.slice(4)} `.toLowerCase();
    expect((await cy.post('/groups/join', {joinCode: typed})).body).toMatchObject({groupId, membership: 'pending'});
    expect(outcome(await cy.post('/groups/join', {joinCode}))).toBe('200');

    expect(await cy.pull()).toMatchObject({group: {name: 'Riverside', joinCode: null}, members: []});
    expect((await admin.pull()).members).toContainEqual(expect.objectContaining({id: cy.id, email: cy.email}));
    expect((await ann.pull()).members.map(member => member.displayName)).toEqual(['Admin', 'Ann', 'Bob']);
    expect(await admin.rv(id)).toBeUndefined();
    expect(outcome(await cy.onMember(cy, 'approve'))).toBe('403 forbidden');
    expect(outcome(await admin.onMember(cy, 'promote'))).toBe('409 not_approved');

    expect(outcome(await admin.onMember(cy, 'approve'))).toBe('204');
    expect((await admin.rv(id)).groupId).toBe(groupId);
    expect((await admin.pull()).members.map(member => member.email)).toEqual([null, null, null, null]);
  });

  test('nobody is in two groups, so a role cannot be carried into another', async () => {
    const {joinCode} = await world.group();
    const founder = await world.person();
    await founder.post('/groups', {name: 'Mine'});
    expect(outcome(await founder.post('/groups/join', {joinCode}))).toBe('409 already_in_group');
    expect(outcome(await founder.post('/groups', {name: 'Second'}))).toBe('409 already_in_group');
    await founder.post('/groups/leave');
    expect((await founder.post('/groups/join', {joinCode})).body.role).toBe('publisher');
  });

  test('a new join code replaces the old one', async () => {
    const {admin, ann, joinCode} = await world.group();
    expect(outcome(await ann.post('/groups/join-code'))).toBe('403 forbidden');
    const renewed = (await admin.post('/groups/join-code')).body;
    const cy = await world.person();
    expect(outcome(await cy.post('/groups/join', {joinCode}))).toBe('404 unknown_join_code joinCode');
    expect(outcome(await cy.post('/groups/join', {joinCode: renewed.joinCode}))).toBe('200');
    expect(outcome(await cy.post('/groups/join', {joinCode}))).toBe('404 unknown_join_code joinCode');
  });

  test('only the admin appoints and stands down overseers, and never themselves', async () => {
    const {admin, ann, bob} = await world.group();
    const id = await bob.addRv();
    await admin.onMember(ann, 'promote');
    expect(await ann.rv(id)).toBeDefined();
    expect(outcome(await ann.onMember(bob, 'remove'))).toBe('403 forbidden');
    expect(outcome(await (await world.group()).admin.onMember(bob, 'remove'))).toBe('404 not_found');
    expect(outcome(await admin.onMember(admin, 'demote'))).toBe('409 is_admin');
    await admin.onMember(ann, 'demote');
    expect(await ann.rv(id)).toBeUndefined();
  });

  test('overseers keep the areas, each once whatever its spelling', async () => {
    const {admin, ann} = await world.group();
    const areas = [' São João ', 'sao joao', 'Mill Lane', 'NULL', '{a,"b"}'];
    expect(outcome(await ann.put('/groups/areas', {areas}))).toBe('403 forbidden');
    await admin.put('/groups/areas', {areas});
    expect((await ann.pull()).group.areas).toEqual(['São João', 'Mill Lane', 'NULL', '{a,"b"}']);
  });

  test.each([
    ['leaves', ({ann}) => ann.post('/groups/leave'), null],
    ['is removed', ({admin, ann}) => admin.onMember(ann, 'remove'), 'removed'],
  ])(
    'when a member %s, their RVs go with them, loans return and what is open is cancelled',
    async (_, go, membership) => {
      const group = await world.group();
      const {admin, ann, bob} = group;
      await admin.onMember(ann, 'promote');
      const [lent, offered, borrowed, suggested] = [
        await ann.addRv(),
        await ann.addRv(),
        await bob.addRv(),
        await bob.addRv(),
      ];
      await handOver(ann, lent, bob, 30);
      await handOver(bob, borrowed, ann, 30);
      await ann.propose(offered, bob);
      await ann.propose(suggested, admin);
      await bob.post('/partner-requests', {rvId: borrowed, toId: ann.id});

      expect(outcome(await go(group))).toBe('204');
      const [anns, bobs] = [await ann.pull(), await bob.pull()];
      expect(anns).toMatchObject({me: {...NO_GROUP, membership}, group: null, members: [], partnerRequests: []});
      expect(anns.returnVisits).toMatchObject(Array(2).fill({ownerId: ann.id, holderId: ann.id, groupId: null}));
      expect(bobs.returnVisits).toMatchObject(Array(2).fill({ownerId: bob.id, holderId: bob.id, loanEndsAt: null}));
      expect(bobs.transfers.map(transfer => transfer.state).sort()).toEqual([
        'cancelled',
        'cancelled',
        'returned',
        'returned',
      ]);
      expect(bobs).toMatchObject({partnerRequests: [{state: 'cancelled'}], alerts: []});
      expect(await admin.rv(lent)).toBeUndefined();
    },
  );

  test('an admin who leaves others behind names an active member to succeed them', async () => {
    const {admin, ann, join, joinCode} = await world.group();
    const pending = await join('Cy', {approved: false});
    expect(outcome(await admin.post('/groups/leave'))).toBe('409 successor_needed successorId');
    for (const {id} of [admin, pending]) {
      expect(outcome(await admin.post('/groups/leave', {successorId: id}))).toBe('400 not_a_member successorId');
    }
    await admin.post('/groups/leave', {successorId: ann.id});
    expect(await ann.pull()).toMatchObject({me: {role: 'overseer'}, group: {createdBy: ann.id, joinCode}});
    expect(await me(admin)).toMatchObject(NO_GROUP);
  });

  test("the last member's leaving ends the group, and frees whoever was waiting", async () => {
    const {admin, ann, bob, join, id} = await world.group();
    const pending = await join('Cy', {approved: false});
    await ann.propose(await ann.addRv(), bob);
    for (const member of [ann, bob, admin]) {
      expect(outcome(await member.post('/groups/leave'))).toBe('204');
    }
    expect(await me(pending)).toMatchObject(NO_GROUP);
    expect(await world.sql('SELECT FROM groups WHERE id = $1', [id])).toEqual([]);
  });

  test("an RV saved during its owner's removal never stays in the group", async () => {
    const {admin, ann} = await world.group();
    const save = () => Array.from({length: 4}, () => ann.addRv());
    await Promise.all([...save(), admin.onMember(ann, 'remove'), ...save()]);
    expect((await ann.pull()).returnVisits).toMatchObject(Array(8).fill({groupId: null}));
  });

  test('creating a group again after a lost reply gives the same group', async () => {
    const ann = await world.person();
    const {body: group} = await ann.post('/groups', {name: 'Riverside'});
    expect((await ann.post('/groups', {name: 'Riverside'})).body).toEqual(group);
  });

  test('declining turns down an applicant, and never removes a member', async () => {
    const {admin, ann, join, joinCode} = await world.group();
    const [cy, di] = [await join('Cy', {approved: false}), await join('Di', {approved: false})];
    expect(outcome(await admin.onMember(ann, 'decline'))).toBe('409 already_approved');
    expect(await me(ann)).toMatchObject({membership: 'active'});

    await Promise.all([admin.onMember(cy, 'decline'), admin.onMember(di, 'remove'), admin.onMember(ann, 'remove')]);
    expect([await me(cy), await me(di), await me(ann)]).toMatchObject([
      {...NO_GROUP, turnedDown: true},
      {...NO_GROUP, membership: 'removed', turnedDown: true},
      {...NO_GROUP, membership: 'removed', turnedDown: false},
    ]);
    expect((await cy.post('/groups/join', {joinCode})).body).toMatchObject({membership: 'pending', turnedDown: false});
  });

  test('two overseers who change the areas at once both have their way', async () => {
    const {admin, ann, bob} = await world.group();
    const change = (person, body) => person.send('PATCH', '/groups/areas', body);
    await admin.onMember(ann, 'promote');
    await admin.put('/groups/areas', {areas: ['São João', 'Old Town']});
    await Promise.all([
      change(admin, {add: [' Mill Lane ', 'OLD TOWN']}),
      change(ann, {add: ['Docks'], remove: ['sao joao', 'Nowhere']}),
      change(ann, {add: ['Hillside']}),
    ]);
    expect((await bob.pull()).group.areas).toEqual(['Docks', 'Hillside', 'Mill Lane', 'Old Town']);
    expect(outcome(await change(bob, {remove: ['Docks']}))).toBe('403 forbidden');
    expect(outcome(await change(ann, {add: Array.from({length: 197}, (_, n) => `Area ${n}`)}))).toBe(
      '409 limit_reached',
    );
  });
});
