import {
  FIELD_SCHEMAS,
  INTEREST_LEVELS,
  OUTCOMES,
  PROGRESS_STAGES,
  addDays,
  check,
  owedVisit,
  withDefaults,
  writableFields,
} from '@rvt/rules';
import fc from 'fast-check';
import Papa from 'papaparse';
import {exportFile} from '../../../src/services/export/exportFile';
import {rvFieldsOf, visitFieldsOf} from '../../../src/services/export/ownFormat';
import {NOW, peopleOf, preview, snapshotWith} from '../support/files';

const RUNS = {seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.RUNS ?? 60)};

const AWKWARD = [
  ...'=+-@\'",;|\t\n\r \u00a0\ufeff0',
  '\r\n',
  ', "',
  '007',
  '1/2',
  'May 5',
  'TRUE',
  'Total',
  'Name',
  'n/a',
  '---',
  'e\u0301',
  '{{text}}',
  '$t(common.ok)',
  '="1"',
];
const piece = fc.oneof(fc.constantFrom(...AWKWARD), fc.string({unit: 'grapheme', minLength: 1, maxLength: 3}));
const text = (limit: number) =>
  fc.oneof(
    fc
      .array(piece, {minLength: 1, maxLength: 4})
      .map(pieces => [...pieces.join('').replaceAll('\0', '0')].slice(0, limit).join('')),
    fc.constant('😀'.repeat(limit)),
  );
const minutes = fc.integer({min: 0, max: 1439});
const wallClock = fc
  .tuple(fc.integer({min: -4000, max: 0}), fc.constantFrom('', 'T00:00', 'T09:05', 'T23:59'))
  .map(([days, time]) => addDays(NOW.slice(0, 10), days) + time);

/** A field of a kind that is missing here fails the test, so each new one is tried. */
const BY_KIND = {
  text: ({limit}) => text(limit),
  flag: () => fc.boolean(),
  wallClock: () => wallClock,
  latitude: () => fc.double({min: -90, max: 90, noNaN: true}).map(degrees => degrees + 0),
  longitude: () => fc.double({min: -180, max: 180, noNaN: true}).map(degrees => degrees + 0),
  language: () => fc.constantFrom('en', 'es', 'no', 'pt-BR', 'ase', 'fil'),
  interest: () => fc.constantFrom(...INTEREST_LEVELS),
  stage: () => fc.constantFrom(...PROGRESS_STAGES),
  outcome: () => fc.constantFrom(...OUTCOMES),
  timeRanges: () =>
    fc.array(
      fc
        .tuple(fc.nat(6), minutes, minutes)
        .map(([weekday, a, b]) => ({weekday, startMin: Math.min(a, b), endMin: Math.max(a, b) + 1})),
      {maxLength: 4},
    ),
};

/** These two mean something only within the group in which the visit was made. */
const OF_THE_GROUP = ['partnerId', 'isIntroduction'];

const fieldsFor = entity =>
  fc.record(
    Object.fromEntries(
      writableFields(entity, 'update')
        .filter(({name}) => !OF_THE_GROUP.includes(name))
        .map(field => {
          const value = BY_KIND[field.kind](field).filter(given => check(field.schema, given).problems.length === 0);
          return [field.name, field.initial === undefined ? value : fc.oneof(value, fc.constant(field.initial))];
        }),
    ),
  );

const records = fc
  .uniqueArray(fc.tuple(fc.uuid(), fieldsFor('returnVisit'), fc.array(fieldsFor('visit'), {maxLength: 3})), {
    minLength: 1,
    maxLength: 4,
    selector: ([id]) => id,
  })
  .map(all =>
    all.map(([id, {archived, lat, lng, ...fields}, visits]) => ({
      rv: {
        ...fields,
        ...(lat !== null && lng !== null ? {lat, lng} : {lat: null, lng: null}),
        id,
        ownerId: 'me',
        createdAt: '2015-01-01T12:00:00.000Z',
        status: archived ? 'archived' : 'active',
      },
      visits: visits.map(visit => withDefaults('visit', {...visit, publisherId: 'me', createdAt: NOW})),
    })),
  );

const exported = async (kind, held) => (await exportFile(kind, snapshotWith(held), NOW, NOW.slice(0, 10))).text;

describe.each(['json', 'csv'])('an export as %s', kind => {
  test('comes back with every declared field unchanged', async () => {
    await fc.assert(
      fc.asyncProperty(records, async held => {
        const result = await preview(await exported(kind, held));
        const back = peopleOf(result).map(({visits, archived, ...fields}) => ({
          fields: rvFieldsOf({rv: withDefaults('returnVisit', {...fields, status: archived ? 'archived' : 'active'})}),
          visits: visits.map(visit => visitFieldsOf(withDefaults('visit', visit))).reverse(),
        }));
        expect(back).toEqual(
          held.map(record => ({
            fields: {...rvFieldsOf(record), ...(kind === 'csv' && {nextVisitAt: owedVisit(record)})},
            visits: record.visits.map(visitFieldsOf),
          })),
        );
        expect([result.problems, [...result.kept], result.layout?.questions ?? []]).toEqual([[], [], []]);
        expect(result.people.map(({createdAt}) => createdAt.slice(0, 7))).toEqual(held.map(() => '2015-01'));
      }),
      RUNS,
    );
  });

  test('adds nothing to the phone that made it', async () => {
    await fc.assert(
      fc.asyncProperty(records, async held => {
        const {counts} = await preview(await exported(kind, held), {}, {snapshot: snapshotWith(held)});
        expect(counts).toMatchObject({new: 0, visits: 0, here: held.length});
      }),
      {...RUNS, numRuns: RUNS.numRuns / 3},
    );
  });
});

test('a spreadsheet program finds nothing to run or convert in a user’s text', async () => {
  const texts = [
    '=1+1',
    '+44 7700 900123',
    '-dog',
    '@home',
    '\t=cmd',
    '07700900123',
    '1/2',
    '3-4',
    'May 5',
    '1e5',
    'TRUE',
  ];
  const held = [...texts, '12 Quarry Road', "'t Hart"].map((alias, id) => ({
    rv: withDefaults('returnVisit', {id: `${id}`, alias, locationText: 'x', ownerId: 'me', createdAt: NOW}),
    visits: [],
  }));
  const {data} = Papa.parse(await exported('csv', held), {header: true, skipEmptyLines: true});
  expect(data.map(row => row.Name)).toEqual([...texts.map(guarded => `'${guarded}`), '12 Quarry Road', "'t Hart"]);
});

test('whatever a sheet holds, the server would accept what is read from it', async () => {
  const headings = [
    'Name',
    'Address',
    'Phone',
    'Interest',
    'Date',
    'Next visit',
    'Added',
    'Outcome',
    'Topic',
    'Language',
    'Best times',
    'Lat',
    'Lng',
    'Pin',
    'Notes',
    'Pets',
  ];
  const cell = fc.oneof(
    text(300),
    wallClock,
    fc.constantFrom('', '0.6', '99', '03/04/05', '1899-01-01', '1960-05-05', 'Mon', '20:00-08:00', '\u2060'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(...headings.map(() => cell)), {minLength: 2, maxLength: 4}), async rows => {
      for (const {fields, visits, further} of (await preview(Papa.unparse([headings, ...rows]), {sheet: 0})).people) {
        expect(check(FIELD_SCHEMAS.returnVisit.create, fields).problems).toEqual([]);
        for (const visit of [...visits, ...visits.flatMap(one => one.further), ...further]) {
          expect(check(FIELD_SCHEMAS.visit.update, visit.fields).problems).toEqual([]);
        }
      }
    }),
    RUNS,
  );
});
