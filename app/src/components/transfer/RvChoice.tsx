import {LIMITS, searchRecords} from '@rvt/rules';
import difference from 'lodash/difference';
import union from 'lodash/union';
import {useState, type ReactElement} from 'react';
import {t} from '../../i18n';
import type {RvRecord} from '../../types';
import {Checkbox} from '../controls/Checkbox';
import {ShowMore} from '../controls/ShowMore';
import {Text} from '../display/Text';
import {Cluster} from '../layout/Cluster';
import {SearchBox} from '../list/SearchBox';

/** A list no longer than this is quicker to read than to search. */
const MOST_UNSEARCHED = 10;

interface Props {
  records: readonly RvRecord[];
  chosen: readonly string[];
  onChange: (rvIds: string[]) => void;
}

/** Ticks some RVs. "All" takes those that the search finds, so an area's name picks that area. */
export function RvChoice({records, chosen, onChange}: Props): ReactElement {
  const [query, setQuery] = useState('');
  const found = searchRecords(records, query);
  const foundIds = found.slice(0, LIMITS.transfersAtOnce).map(({rv}) => rv.id);
  const tick = (ids: string[]) => (checked: boolean) => onChange((checked ? union : difference)(chosen, ids));
  return (
    <>
      {records.length > MOST_UNSEARCHED && (
        <Cluster>
          <SearchBox query={query} onChange={setQuery} />
        </Cluster>
      )}
      {found.length === 0 && <Text tone="secondary">{t('transfer.form.noneFound')}</Text>}
      {found.length > 1 && (
        <Checkbox
          testID="choose-all"
          label={t(found.length > foundIds.length ? 'transfer.form.first' : 'transfer.form.all', {
            count: foundIds.length,
          })}
          checked={difference(foundIds, chosen).length === 0}
          onChange={tick(foundIds)}
        />
      )}
      <ShowMore items={found}>
        {({rv}) => (
          <Checkbox
            key={rv.id}
            testID="choose-rv"
            label={rv.alias}
            detail={rv.locationText}
            checked={chosen.includes(rv.id)}
            onChange={tick([rv.id])}
          />
        )}
      </ShowMore>
    </>
  );
}
