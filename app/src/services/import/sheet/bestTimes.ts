import {DAY_BLOCKS, LIMITS, type TimeRange} from '@rvt/rules';
import range from 'lodash/range';
import {t} from '../../../i18n';
import {spanOf, type Span} from './clockSpans';
import {fillers, listed, lookUp, plain, vocabulary, weekdayWords} from './words';

/** Chinese puts no space between words, so each of its characters is a token. */
const TOKEN = /\d(?:[:.]?\d| ?- ?\d| ?[ap]\.?m\b)*|[\u4e00-\u9fff]|[\p{L}\p{M}]+|[^\s,./&、]/gu;
const LONGEST_PHRASE = 4;

/** Words, signs and times. A known phrase, such as "fin de semana" or "après-midi", is one. */
function tokensOf(text: string, known: Set<string>): string[] {
  const pieces = text.match(TOKEN) ?? [];
  const tokens: string[] = [];
  for (let at = 0; at < pieces.length;) {
    const words = pieces.slice(at, at + LONGEST_PHRASE);
    const phrase = (): string => words.join('').replaceAll('-', '');
    while (words.length > 1 && (words[0] === '-' || words.at(-1) === '-' || !known.has(phrase()))) {
      words.pop();
    }
    tokens.push(words.length > 1 ? phrase() : pieces[at]!);
    at += words.length;
  }
  return tokens;
}

/** Reads "Mon 08:00-12:00; Sat 12:00-17:00", "Mon-Fri evenings", "after 5pm" or "weekends". Undefined if a word is not known. */
export function createTimesReader(): (cell: string) => TimeRange[] | undefined {
  const [weekdays, skipped] = [weekdayWords(), fillers()];
  const until = new Set(['-', ...listed(options => t('sheet.until', options))]);
  const after = new Set(listed(options => t('sheet.after', options)));
  const groups = vocabulary([range(1, 6), [6, 0]], (days, options) =>
    t(days.length > 2 ? 'sheet.weekdays' : 'sheet.weekend', options),
  );
  const blocks = vocabulary(
    DAY_BLOCKS,
    ({name}, options) => `${t(`rv.week.block.${name}`, options)},${t(`sheet.dayPart.${name}`, options)}`,
  );
  const known = new Set([...weekdays.keys(), ...groups.keys(), ...blocks.keys(), ...until, ...skipped]);

  return cell => {
    const ranges: TimeRange[] = [];
    let days: number[] = [];
    let spans: Span[] = [];
    let through = false;
    let daysCameFirst = true;

    function endClause(): void {
      for (const weekday of days.length > 0 ? days : spans.length > 0 ? range(7) : []) {
        (spans.length > 0 ? spans : DAY_BLOCKS).forEach(({startMin, endMin}) =>
          ranges.push({weekday, startMin, endMin}),
        );
      }
      [days, spans] = [[], []];
    }

    let [onwards, timeIsOwed] = [false, false];
    for (const token of tokensOf(plain(cell.replaceAll('\n', ';')), known)) {
      const clock = spanOf(token, onwards);
      const span = clock ?? blocks.get(token);
      // "from" is a filler too, but "after" means nothing without its time.
      onwards = after.has(token) || (onwards && skipped.has(token));
      timeIsOwed = !clock && (timeIsOwed || (after.has(token) && !skipped.has(token)));
      const weekday = lookUp(weekdays, token) ?? lookUp(weekdays, token.replace(/s$/, ''));
      const named = weekday === undefined ? groups.get(token) : [weekday];
      if (span || named) {
        // "Mon morning, Tue evening" is two clauses, and so is "mornings: Mon, evenings: Tue".
        if (days.length > 0 && spans.length > 0 && daysCameFirst === Boolean(named)) {
          endClause();
        }
        daysCameFirst = days.length + spans.length === 0 ? Boolean(named) : daysCameFirst;
      }
      if (span && !through) {
        spans.push(span);
      } else if (named) {
        const from = days.at(-1)!;
        days.push(...(through ? range(1, ((named[0]! - from + 7) % 7) + 1).map(step => (from + step) % 7) : named));
        through = false;
      } else if (until.has(token) && days.length > 0) {
        through = true;
      } else if (token === ';') {
        endClause();
      } else if (token !== ':' && !skipped.has(token) && !onwards) {
        return undefined;
      }
    }
    endClause();
    return through || timeIsOwed || ranges.length > LIMITS.timeRanges ? undefined : ranges;
  };
}
