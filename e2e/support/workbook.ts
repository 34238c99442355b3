import {strToU8, zipSync} from 'fflate';

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const STYLES = {date: 1, percent: 2, phone: 3};

type Cell = string | number | {[Style in keyof typeof STYLES]?: number};

/** An xlsx file laid out as Excel writes one, with shared strings and styled numbers. */
export function workbook(sheets: Record<string, Cell[][]>, otherParts: Record<string, string> = {}): Uint8Array {
  const strings: string[] = [];
  function cellXml(cell: Cell, place: string): string {
    if (typeof cell === 'string') {
      return cell && `<c r="${place}" t="s"><v>${strings.push(cell) - 1}</v></c>`;
    }
    const [style, value] = typeof cell === 'number' ? [undefined, cell] : Object.entries(cell)[0];
    return `<c r="${place}"${style ? ` s="${STYLES[style as keyof typeof STYLES]}"` : ''}><v>${value}</v></c>`;
  }
  const rowXml = (cells: Cell[], row: number) =>
    `<row r="${row + 1}">${cells.map((cell, at) => cellXml(cell, String.fromCharCode(65 + at) + (row + 1))).join('')}</row>`;
  const names = Object.keys(sheets);
  const parts = {
    ...Object.fromEntries(
      names.map((name, at) => [
        `xl/worksheets/sheet${at}.xml`,
        `<worksheet ${MAIN}><sheetData>${sheets[name].map(rowXml).join('')}</sheetData></worksheet>`,
      ]),
    ),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>${names
      .map((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="r${at}"/>`)
      .join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names
      .map((_, at) => `<Relationship Id="r${at}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${at}.xml"/>`)
      .join('')}</Relationships>`,
    'xl/styles.xml':
      `<styleSheet ${MAIN}><numFmts><numFmt numFmtId="164" formatCode="00000\\ 000000"/></numFmts>` +
      `<cellXfs>${[0, 14, 9, 164].map(id => `<xf numFmtId="${id}"/>`).join('')}</cellXfs></styleSheet>`,
    'xl/sharedStrings.xml': `<sst ${MAIN}>${strings
      .map(text => `<si><t>${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</t></si>`)
      .join('')}</sst>`,
    ...otherParts,
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])));
}
