import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import truncate from 'lodash/truncate';
import type {ReactElement, ReactNode} from 'react';
import {t} from '../../i18n';
import type {Preview} from '../../services/import/preview';
import type {Problem} from '../../services/import/types';
import {formatList} from '../../utils/words';
import {ShowMore} from '../controls/ShowMore';
import {Notice} from '../display/Notice';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';

const EXAMPLES = 3;
const MOST_ROWS_NAMED = 50;

function placeOf({row, name: whole}: Problem): string {
  const name = truncate(whole, {length: 60});
  return row === undefined
    ? name || t('files.where.file')
    : t(name ? 'files.where.namedRow' : 'files.where.row', {row, name});
}

/** A habit such as "Sat" for a date is one problem, however many rows have it. The commonest come first. */
function alikeTogether(problems: Problem[]): {place: string; cause: string}[] {
  const groups = groupBy(problems, ({row, name, cause}) => (row === undefined ? `${name} ${cause}` : cause));
  return sortBy(Object.values(groups), group => -group.length).map(([first, ...others]) => {
    const numbers = [first!, ...others].map(({row}) => `${row}`);
    const rows = formatList(numbers.length > MOST_ROWS_NAMED ? [...numbers.slice(0, MOST_ROWS_NAMED), '…'] : numbers);
    return {
      place: others.length > 0 && first!.row ? t('files.where.rows', {rows}) : placeOf(first!),
      cause: first!.cause,
    };
  });
}

/** `children` stand between the counts and the remarks. */
export function PreviewCards({preview, children}: {preview: Preview; children: ReactNode}): ReactElement {
  const {counts, kept, people} = preview;
  const [leftOut, faults] = partition(preview.problems, 'harmless');
  const problems = alikeTogether(faults);
  return (
    <>
      <Card testID="import-preview" icon="preview" title={t('files.import.preview')}>
        <Row testID="import-new" label={t('files.import.new')} figure={counts.new} />
        <Row testID="import-visits" label={t('files.import.visits')} figure={counts.visits} />
        <Row testID="import-here" label={t('files.import.here')} figure={counts.here} />
        {counts.deleted > 0 && <Row label={t('files.import.deleted')} figure={counts.deleted} />}
        {counts.new + counts.visits === 0 && <Notice text={t('files.import.nothingNew')} />}
        {counts.here > 0 && <Text tone="secondary">{t('files.import.hereNote')}</Text>}
        {leftOut.map(({row, cause}) => (
          <Text key={row} variant="small" tone="secondary">
            {cause}
          </Text>
        ))}
      </Card>
      {problems.length > 0 && (
        <Card
          testID="import-problems"
          icon="warning-amber"
          title={t('files.import.problems', {count: problems.length})}>
          <ShowMore items={[...problems.entries()]} atFirst={EXAMPLES}>
            {([index, problem]) => (
              <Row key={index} label={problem.place}>
                <Text variant="small" tone="secondary">
                  {problem.cause}
                </Text>
              </Row>
            )}
          </ShowMore>
        </Card>
      )}
      {children}
      {kept.size > 0 && (
        <Card testID="import-kept" icon="notes" title={t('files.import.kept')}>
          <Text tone="secondary">{t('files.import.keptNote')}</Text>
          <ShowMore items={[...kept]}>
            {([label, count]) => <Row key={label} label={label} value={t('files.import.times', {count})} />}
          </ShowMore>
        </Card>
      )}
      {people.length > 0 && (
        <Card icon="people" title={t('files.import.first')}>
          {people.slice(0, EXAMPLES).map(({fields}, index) => (
            <Row key={index} label={fields.alias}>
              <Text variant="small" tone="secondary">
                {fields.locationText}
              </Text>
            </Row>
          ))}
        </Card>
      )}
    </>
  );
}
