import {NO_FILTER, passesFilter, searchRecords, type Filter, type Sort} from '@rvt/rules';
import {useCallback, useEffect, useState} from 'react';
import {useSession} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {useListFilter, useListSort} from '../../hooks/useMyList';

export interface ListChoices {
  query: string;
  sort: Sort;
  filter: Filter;
}

/** The list's search, sort and filter. A search or filter that would hide an RV just added here is cleared. */
export function useListChoices(): [ListChoices, (change: Partial<ListChoices>) => void] {
  const {store} = useSession();
  const today = useToday();
  const [sort, setSort] = useListSort();
  const [filter, setFilter] = useListFilter();
  const [query, setQuery] = useState('');

  useEffect(() => {
    let before = store.getState().records;
    return store.subscribe(() => {
      const {records, queue} = store.getState();
      const known = before;
      before = records;
      const added = (records.size > known.size ? queue : [])
        .flatMap(({op, id}) => (op === 'create' && !known.has(id) && records.get(id)) || [])
        .filter(({rv}) => rv.status !== 'archived');
      if (added.some(({rv}) => !passesFilter(rv, filter, today))) {
        setFilter(NO_FILTER);
      }
      if (added.length > 0 && searchRecords(added, query).length < added.length) {
        setQuery('');
      }
    });
  }, [store, filter, query, today, setFilter]);

  const choose = useCallback(
    (next: Partial<ListChoices>) => {
      setQuery(current => next.query ?? current);
      if (next.sort) {
        setSort(next.sort);
      }
      if (next.filter) {
        setFilter(next.filter);
      }
    },
    [setSort, setFilter],
  );
  return [{query, sort, filter}, choose];
}
