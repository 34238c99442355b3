import {randomBytes} from 'node:crypto';
import {followTimeZone} from '@rvt/rules';
import {strToU8, zipSync} from 'fflate';
import {templateFile} from '../../../src/services/export/csv';
import {sourceOfBytes} from '../../../src/services/import/source';
import {peopleOf, preview, witnessWork} from '../support/files';
import {workbook} from '../../../../e2e/support/workbook';

const read = async (file, choices?) => peopleOf(await preview(file, choices));
const causes = async file => (await preview(file)).problems.map(({row, cause}) => `${row ?? '-'}: ${cause}`);

const CLEAN =
  'Name,Address,Phone,Interest,Last visit\nMaría,"12 Quarry Road, Leeds",07700 900123,75%,2026-11-23\nTom,Blue gate,,50%,2026-12-03\n';
const PEOPLE = [
  {
    alias: 'María',
    locationText: '12 Quarry Road, Leeds',
    contact: '07700 900123',
    interest: 75,
    language: 'en',
    visits: [{visitedAt: '2026-11-23', outcome: 'met'}],
  },
  {
    alias: 'Tom',
    locationText: 'Blue gate',
    interest: 50,
    language: 'en',
    visits: [{visitedAt: '2026-12-03', outcome: 'met'}],
  },
];
const parted = by =>
  CLEAN.replace('Road, Leeds', 'Road¤ Leeds').replaceAll('"', '').replaceAll(',', by).replace('¤', ',');

describe('a spreadsheet reads as the clean one does', () => {
  test.each(
    Object.entries({
      clean: CLEAN,
      'byte-order mark': `\ufeff${CLEAN}`,
      semicolons: parted(';'),
      tabs: parted('\t'),
      'a declared separator': `sep=;\r\n${parted(';')}`,
      'mixed line ends': CLEAN.replace('\n', '\r\n'),
      'old Mac line ends': CLEAN.replaceAll('\n', '\r'),
      'a title and a total': `My calls, winter\n\n${parted(';')}Total;2\n`,
      'empty rows and columns': CLEAN.replace(/^(?=.)/gm, ',').replaceAll('\n', '\n,,,\n\n'),
      'repeated headings': CLEAN.replace('Tom', 'Name,Address,Phone,Interest,Last visit\nTom'),
      'other headings': CLEAN.replace(/.*/, 'FIRST_NAME, street address ,Tel.,Interest (%),lastVisit'),
      'spaces after commas': CLEAN.replace(',"12', ', "12').replace(',75', ', 75'),
      fractions: CLEAN.replace('75%', '0.75').replace('50%', '"0,5"'),
      'interest in words': CLEAN.replace('75%', 'HIGH').replace('50%', '50'),
      'a guarded phone': CLEAN.replace('07700 900123', '"=""07700 900123"""'),
      'day first': CLEAN.replace('2026-11-23', '23/11/2026').replace('2026-12-03', '03/12/2026'),
      'month first': CLEAN.replace('2026-11-23', '11/23/26').replace('2026-12-03', '12/3/26'),
      'decomposed accents': CLEAN.normalize('NFD'),
      xlsx: workbook({
        Cover: [['Winter']],
        Calls: [
          ['Name', 'Address', 'Phone', 'Interest', 'Last visit'],
          ['María', '12 Quarry Road, Leeds', {phone: 7700900123}, {percent: 0.75}, {date: 46349}],
          [],
          ['Tom', 'Blue gate', '', 50, 46359],
        ],
      }),
    }),
  )('%s', async (_, file) => {
    const result = await preview(file);
    expect(peopleOf(result)).toEqual(PEOPLE);
    expect(result.layout.questions).toEqual([]);
  });
});

describe('a workbook', () => {
  const SHEET = 'xl/worksheets/sheet0.xml';
  const sheetOf = cells => `<worksheet><sheetData><row>${cells}</row></sheetData></worksheet>`;
  const rowsOf = async file => (await sourceOfBytes(file)).sheets[0].rows;

  test.each([
    ['<c t="inlineStr"><is><r><t>A </t></r>\n<r><t>&amp; B</t></r><rPh><t>aid</t></rPh></is></c>', ['A & B']],
    ['<x:c t="str"><x:f>A2</x:f><x:v>a_x000A_&#233;&#128512;&#x1F600;</x:v></x:c>', ['a\né😀😀']],
    ['<c t="str"><v><![CDATA[<&amp;>]]></v></c>', ['<&amp;>']],
    ['<c s="1"/><c t="e"><v>#N/A</v></c><c t="b"><v>1</v></c><c r="E1"><v>0</v></c>', ['', '', 'true', '', '0']],
    ['<c s="1"><v>46349.729166666</v></c><c s="1"><v>0.5</v></c>', ['2026-11-23 17:30', '12:00']],
    ['<c t="d"><v>2026-11-23T00:00:00</v></c><c><v>0.30000000000000004</v></c>', ['2026-11-23', '0.3']],
  ])('reads %s', async (cells, row) => {
    expect(await rowsOf(workbook({Calls: []}, {[SHEET]: sheetOf(cells)}))).toEqual([row]);
  });

  test('counts days from 1904 where it says so', async () => {
    const book = '<workbook><workbookPr date1904="1"/><sheets><sheet name="Calls" r:id="r0"/></sheets></workbook>';
    expect(await rowsOf(workbook({Calls: [[{date: 44887}]]}, {'xl/workbook.xml': book}))).toEqual([['2026-11-23']]);
  });

  test('loses nothing where one slice ends and the next begins', async () => {
    const rows = Array.from({length: 3000}, (_, row) => [`${row} & <😀>`, ' '.repeat(row % 7)]);
    expect(await rowsOf(workbook({Calls: rows}))).toEqual(rows);
  });

  test.each([
    sheetOf('<c t="s"><v>7</v></c>'),
    sheetOf('<c r="A1"><v>1</v></c><c r="A1"><v>2</v></c>'),
    '<worksheet><sheetData><row><c><v>1</v></c></row>',
    '<worksheet><sheetData><row><c><v>1</v></c></row><ro',
    '',
  ])('is refused if its sheet is %j', async xml => {
    await expect(rowsOf(workbook({Calls: []}, {[SHEET]: xml}))).rejects.toMatchObject({reason: 'brokenWorkbook'});
  });
});

describe('a cell', () => {
  const cell = async (heading, text) => (await read(`Name\tAddress\t${heading}\nAda\tMill Lane\t${text}`))[0];

  test.each([
    ['3 April 2026', '2026-04-03'],
    ['Friday, April 3rd, 2026', '2026-04-03'],
    ['03-APR-26', '2026-04-03'],
    ['the 3rd of Sept. 2026', '2026-09-03'],
    ['2026/4/3', '2026-04-03'],
    ['20260403', '2026-04-03'],
    ['13.04.2026 17:30', '2026-04-13T17:30'],
    ['4/13/2026 5:30:00 PM', '2026-04-13T17:30'],
    ['13 Apr 2026 at 12am', '2026-04-13T00:00'],
    ['2026-04-03 00:00:00', '2026-04-03'],
    ['2026-04-03T00:00:00.000Z', '2026-04-03'],
    ['2026-04-03T17:30', '2026-04-03T17:30'],
    ['١٣/٠٤/٢٠٢٦', '2026-04-13'],
    ['20 Dec', '2026-12-20'],
  ])('that says %s is %s', async (text, visitedAt) => {
    expect((await cell('Last visit', text)).visits).toEqual([{visitedAt, outcome: 'met'}]);
  });

  test.each([
    ['Last visit', '31/02/2026'],
    ['Last visit', 'April 2026'],
    ['Next visit', 'after the holidays'],
    ['Next visit', '13/04/2027 25:00'],
    ['Interest', '3'],
    ['Language', 'Martian'],
    ['Best times', 'Mon after school'],
    ['Best times', 'after Monday'],
    ['Best times', 'until 5pm'],
    ['Best times', 'Sat 5:30'],
    ['Best times', 'Sat 2-4'],
    ['Latitude', '53.8'],
  ])('under %s that says %s is reported, and kept in the notes', async (heading, text) => {
    expect(await cell(heading, text)).toMatchObject({notes: `${heading}: ${text}`, visits: []});
    expect(await causes(`Name\t${heading}\nAda\t${text}`)).toEqual([expect.stringMatching(`^2: “${text}”`)]);
  });

  test('of a choice is known by the app’s word, or by a common one', async () => {
    expect(await cell('Language\tStage\tDate\tResult', 'Español\tBIBLE STUDY\t2026-05-01\tn/h')).toMatchObject({
      language: 'es',
      progressStage: 'bible_study',
      visits: [{outcome: 'not_home'}],
    });
    const {bestTimes} = await cell('Best times', 'Thurs-Fri evenings, Saturday 09:30-11:00');
    expect(bestTimes.map(Object.values)).toEqual([
      [4, 1020, 1260],
      [5, 1020, 1260],
      [6, 570, 660],
    ]);
  });

  test.each([
    ['Sat 10:30', 630, 720],
    ['Sat 10am', 600, 720],
    ['Sat 2-4pm', 840, 960],
    ['Sat 10 - 2 p.m.', 600, 840],
    ['Sat 9.30am-11am', 570, 660],
    ['Sat after 2pm', 840, 1260],
    ['from 14:00 on Saturdays', 840, 1260],
  ])('of best times that says %s is from minute %i to %i', async (text, startMin, endMin) => {
    expect((await cell('Best times', text)).bestTimes).toEqual([{weekday: 6, startMin, endMin}]);
  });

  test('loses the apostrophe that marks text, also after a space', async () => {
    expect((await cell('Phone', " '07700 900123")).contact).toBe('07700 900123');
  });

  test('that merely begins with a quotation mark is pasted as it stands', async () => {
    expect((await cell('Notes', '"Come back" she said')).notes).toBe('"Come back" she said');
  });
});

describe('a column of dates', () => {
  const file = 'Name,Last visit\nAda,03/04/2026\nBo,05/05/2026\n';

  test('that could be read either way is asked about, and follows the answer', async () => {
    expect((await preview(file)).layout.questions).toEqual([
      {index: 1, heading: 'Last visit', text: '03/04/2026', days: {dayFirst: '2026-04-03', monthFirst: '2026-03-04'}},
    ]);
    expect((await read(file, {dateOrders: {1: 'monthFirst'}}))[0].visits[0].visitedAt).toBe('2026-03-04');
  });

  test('is asked about when it has no years, and when it shows both orders', async () => {
    expect((await preview('Name,Last visit\nAda,03/04')).layout.questions).toHaveLength(1);
    expect((await preview(`${file}Cy,13/04/2026\nDi,04/13/2026`)).layout.questions).toHaveLength(1);
  });
});

describe('rows', () => {
  test('of a sheet kept by hand leave nothing in the notes that has a place, or says nothing', async () => {
    const headings = '#,Name,Terr.,Phone,Interest,Best time,Last call,What we talked about,Study?';
    const file = `${headings}\n1,Ada,12,-,med,anytime,2026-05-01,Hope,Y\n2,Bo\n,OLD CALLS\n${headings}\n3,Cy`;
    const rest = {locationText: 'No address', language: 'en'};
    expect(await read(file)).toEqual([
      {
        ...rest,
        alias: 'Ada',
        area: '12',
        interest: 50,
        progressStage: 'bible_study',
        visits: [{visitedAt: '2026-05-01', outcome: 'met', topic: 'Hope', isStudy: true}],
      },
      {...rest, alias: 'Bo', visits: []},
      {...rest, alias: 'Cy', visits: []},
    ]);
    expect(await causes(file)).toEqual([expect.stringMatching(/^4: .*OLD CALLS/)]);
  });

  test('put a Chinese or Korean surname first', async () => {
    const people = await read('姓,名\n王,小明\n김,민수\nWang,Mary');
    expect(people.map(({alias}) => alias)).toEqual(['王小明', '김민수', 'Mary Wang']);
  });

  test('are people, even with one name and no address', async () => {
    expect(await read('Name,Notes\nMaria,tall\nMaria,short')).toMatchObject([
      {alias: 'Maria', locationText: 'No address', notes: 'tall'},
      {alias: 'Maria', notes: 'short'},
    ]);
  });

  test('are visits where there is a visit date, in whatever order they stand', async () => {
    const file =
      'Name,Address,Interest,Date,Notes\nAda,Mill Lane,100,2026-03-20,third\nBo,Hill Road,,2026-02-01,\nada,mill lane,25,2026-01-20,first\n,,,2026-02-20,second';
    const [ada, ...others] = await read(file);
    expect(others).toHaveLength(1);
    expect(ada.interest).toBe(100);
    expect(ada.visits.map(({notes}) => notes)).toEqual(['third', 'first', 'second']);
  });

  test('are each reported with their number and cause', async () => {
    expect(
      await causes(
        'Calls\nName,Address,Interest,Last visit\n,Red door,,\nAda,A,60%,2027-03-01\nBo,B,,,oops\nCy,C,,\nCy,C,,',
      ),
    ).toEqual([
      '1: Left out, as it is not a person: Calls',
      '3: There is no name. This person comes in as “No name”.',
      '4: “60%” is not one of the four interest levels. It becomes 50%.',
      expect.stringMatching(/^4: A visit on .* has not happened yet/),
      expect.stringMatching(/^5: This row has more cells/),
      '7: This repeats row 6, so it comes in once.',
    ]);
  });

  test('under unknown headings follow the user’s match', async () => {
    const file = 'Nimi\tKatu\tPosti\nAda\tMill Lane\tada@example.org';
    expect(await preview(file)).toMatchObject({layout: {recognised: false}, counts: {new: 2}});
    expect(await read(file, {hasHeadings: true, columns: {1: 'locationText'}})).toMatchObject([
      {alias: 'Ada', locationText: 'Mill Lane', notes: 'Posti: ada@example.org'},
    ]);
  });

  test('typed into the template need no matching', async () => {
    const {layout, problems} = await preview(
      `${templateFile().text}Ada,Mill Lane,North,0113,75,2026-05-13,Hope,2027-02-13,Dog`,
    );
    expect(layout.columns.filter(({holds}) => holds)).toHaveLength(9);
    expect(problems).toEqual([]);
  });
});

test('of two columns of notes, only the one that differs from row to row goes to the visits', async () => {
  const sheet = 'Name,Date,Notes,Remarks\nAda,2026-01-20,Has a dog,first\nAda,2026-02-20,,second';
  expect(await read(sheet)).toMatchObject([{notes: 'Has a dog', visits: [{notes: 'first'}, {notes: 'second'}]}]);
});

test('text that is longer than its field goes on, whole, in the notes and in further visits', async () => {
  const name = 'The lady with the two grey cats opposite the old chapel';
  const notes = Array.from({length: 1200}, (_, at) => `w${at}😀`).join(' ');
  const {people, kept} = await preview(`Name,Notes,Email\n${name},${notes},a@example.org`);
  const [{fields, further}] = people;
  expect(fields.alias).toBe('The lady with the two grey cats…');
  const pieces = [fields.notes, ...further.map(visit => visit.fields.notes)];
  expect(Math.max(...pieces.map(piece => [...piece].length))).toBeLessThanOrEqual(2000);
  expect(pieces.join('').replaceAll('(continued) ', '')).toBe(`${notes}\nName: ${name}\nEmail: a@example.org`);
  expect([...kept.keys()]).toEqual(['Name (too long)', 'Email', 'Notes (too long)']);
});

describe('a WitnessWork backup', () => {
  let zone = 'UTC';
  beforeAll(() => {
    followTimeZone(() => zone);
    zone = 'Pacific/Auckland';
  });
  afterAll(() => followTimeZone(() => 'UTC'));

  const ada = {id: 'a', name: 'Ada', createdAt: '2026-01-10T01:00:00.000Z'};
  const talk = (date, more = {}, id = 'a') => ({
    id: date,
    contact: {id},
    date: `${date}T20:30:00.000Z`,
    isBibleStudy: false,
    ...more,
  });
  const followUp = (date, more = {}) => ({
    followUp: {date: `${date}T21:00:00.000Z`, notifyMe: false, topic: '', ...more},
  });

  test('brings people and conversations on this phone’s clock, and leaves out the deleted', async () => {
    const contact = {
      ...ada,
      phone: '021 555 0142',
      email: 'ada@example.org',
      address: {line1: '4 Quay Street', line2: '', city: 'Napier', state: '', zip: '0110', country: ''},
      coordinate: {latitude: -39.49, longitude: 176.91},
      customFields: {f1: 'Two cats', Works: 'Nights', f2: ''},
      isFavorite: true,
    };
    const result = await preview(
      witnessWork(
        [contact, {id: 'b', name: 'Bo', createdAt: ada.createdAt, coordinate: {latitude: 1, longitude: 2}}],
        [
          talk('2026-06-30', {notAtHome: true}),
          talk('2026-01-31', {isBibleStudy: true, note: 'Lesson 1'}),
          talk('2026-02-02', {note: 'secret'}, 'gone'),
        ],
        {customFieldDefs: [{id: 'f1', label: 'Pets'}], deletedContacts: [{id: 'gone', name: 'Gone'}]},
      ),
    );
    expect(peopleOf(result)).toEqual([
      {
        alias: 'Ada',
        locationText: '4 Quay Street, Napier, 0110',
        contact: '021 555 0142',
        lat: -39.49,
        lng: 176.91,
        interest: 75,
        language: 'en',
        progressStage: 'bible_study',
        notes: 'Email: ada@example.org\nPets: Two cats\nWorks: Nights',
        visits: [
          {visitedAt: '2026-02-01T09:30', outcome: 'met', isStudy: true, notes: 'Lesson 1'},
          {visitedAt: '2026-07-01T08:30', outcome: 'not_home', isStudy: false},
        ],
      },
      {alias: 'Bo', locationText: 'Near 1.00000, 2.00000', lat: 1, lng: 2, language: 'en', visits: []},
    ]);
    expect(result).toMatchObject({counts: {deleted: 1}, problems: [], people: [{createdAt: ada.createdAt}, {}]});
  });

  const planned = {nextVisitAt: '2026-03-09T10:00', nextTopic: 'Hope'};
  const asked = talk('2026-03-01', followUp('2026-03-08', {topic: 'Hope'}));
  test.each([
    ['only a date', [talk('2026-03-01', followUp('2026-03-08'))], {}, undefined],
    [
      'a reminder',
      [talk('2026-03-01', followUp('2026-03-08', {notifyMe: true}))],
      {nextVisitAt: planned.nextVisitAt},
      undefined,
    ],
    ['a topic', [asked], planned, undefined],
    [
      'been dismissed',
      [talk('2026-03-01', followUp('2026-03-08', {topic: 'Hope', dismissed: true}))],
      {},
      'Next topic: Hope',
    ],
    ['been kept', [asked, talk('2026-03-08')], {}, 'Next topic: Hope'],
    ['found nobody home', [asked, talk('2026-03-08', {notAtHome: true})], planned, undefined],
  ])('plans rightly for a follow-up that has %s', async (_, conversations, plan, notes) => {
    const [{nextVisitAt, nextTopic, visits}] = await read(witnessWork([ada], conversations));
    expect({nextVisitAt, nextTopic}).toEqual(plan);
    expect([visits[0].notes, visits[0].topic]).toEqual([notes, undefined]);
  });
});

describe('a file is refused, with its cause', () => {
  const claimingToHold = bytes => {
    const zip = Buffer.from(zipSync({'xl/workbook.xml': Uint8Array.from(randomBytes(2 ** 17))}));
    zip.writeUInt32LE(bytes, zip.lastIndexOf('PK\x01\x02') + 24);
    return zip;
  };
  const farCell = {
    'xl/worksheets/sheet0.xml':
      '<worksheet><sheetData><row r="9"><c r="XFD9"><v>1</v></c></row></sheetData></worksheet>',
  };

  test.each([
    ['notUtf8', Buffer.from(CLEAN, 'latin1')],
    ['notUtf8', Buffer.from('Name\nAda', 'utf16le')],
    ['oldWorkbook', Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 0])],
    ['brokenWorkbook', zipSync({'word/document.xml': strToU8('<a/>')})],
    ['brokenJson', '{"contactStore": {"contacts": [{"id'],
    ['brokenJson', '// mine\n{"contactStore": {}}'],
    ['unknown', {name: 'Ada'}],
    ['unknown', '<html><table>'],
    ['newer', {format: 'return-visit-tracker', version: 2}],
    ['quote', 'Name,Notes\nAda,"open\nBo,closed'],
    ['empty', 'Name,Address\n'],
    ['tooBig', new Uint8Array(50 * 2 ** 20 + 1)],
    ['tooBigUnzipped', claimingToHold(101 * 2 ** 20)],
    ['tooManyCells', workbook({Calls: []}, farCell)],
    ['tooManyPeople', `Name\n${'Ada\n'.repeat(10_001)}`],
  ])('%s', async (reason, file) => {
    await expect(preview(file)).rejects.toMatchObject({reason, sentence: expect.not.stringContaining('{{')});
  });
});
