import {NO_FILTER} from '@rvt/rules';
import {memo, useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useLanguage} from '../../context/LanguageContext';
import {t} from '../../i18n';
import {GAP, useHasLargeText, useTextScale} from '../../theme';
import {formatList} from '../../utils/words';
import {Pill} from '../controls/Pill';
import {FilterDialog} from './FilterDialog';
import {chosenLabels, ONLY_ARCHIVED} from './filterOptions';
import {HiddenBar} from './HiddenBar';
import {SearchBox} from './SearchBox';
import {SortDialog} from './SortDialog';
import type {ListChoices} from './useListChoices';

interface Props extends ListChoices {
  /** How many RVs are listed, and how many would be with the filter cleared. */
  count: number;
  total: number;
  /** How many more the search finds among the archived. */
  hiddenArchived: number;
  onChange: (change: Partial<ListChoices>) => void;
  onSearchFocus: () => void;
}

/** The search box and two pills with words beside their icons need this much, at the usual text size. */
const WIDTH_FOR_WORDS = 350;

export const ListToolbar = memo(function ListToolbar({
  query,
  sort,
  filter,
  count,
  total,
  hiddenArchived,
  onChange,
  onSearchFocus,
}: Props): ReactElement {
  useLanguage();
  const [dialog, setDialog] = useState<'sort' | 'filter'>();
  const close = (): void => setDialog(undefined);
  const stacked = useWindowDimensions().width < WIDTH_FOR_WORDS * useTextScale();
  const worded = query === '';
  const large = useHasLargeText();
  const sortName = t(`list.sort.name.${sort}`);
  const chosen = chosenLabels(filter);
  const counted = filter.statuses.includes('archived') ? 'withArchived' : large ? 'share' : 'showing';
  return (
    <View style={styles.toolbar}>
      <View style={styles.controls}>
        <SearchBox query={query} onFocus={onSearchFocus} onChange={typed => onChange({query: typed})} />
        <Pill
          testID="sort"
          icon="sort"
          label={t('list.sort.label', {sort: sortName})}
          stacked={stacked}
          title={worded ? sortName : undefined}
          onPress={() => setDialog('sort')}
        />
        <Pill
          testID="filter"
          icon="filter-alt"
          label={t('list.filter.title')}
          stacked={stacked}
          title={worded ? t('list.filter.title') : undefined}
          filled={chosen.length > 0}
          onPress={() => setDialog('filter')}
        />
      </View>
      {chosen.length > 0 && (
        <HiddenBar
          testID="filter-bar"
          title={t(`list.filter.${counted}`, {count, total})}
          detail={large ? undefined : formatList(chosen)}
          action={{
            title: t('list.filter.clear'),
            label: t('list.filter.clearLabel'),
            onPress: () => onChange({filter: NO_FILTER}),
          }}
        />
      )}
      {hiddenArchived > 0 && (
        <HiddenBar
          testID="archived-bar"
          title={t('list.alsoArchived', {count: hiddenArchived})}
          action={{
            title: t('list.show'),
            label: t('list.empty.showArchived'),
            onPress: () => onChange({filter: ONLY_ARCHIVED}),
          }}
        />
      )}
      {dialog === 'sort' && <SortDialog chosen={sort} onChoose={choice => onChange({sort: choice})} onClose={close} />}
      {dialog === 'filter' && (
        <FilterDialog filter={filter} count={count} onChange={choice => onChange({filter: choice})} onClose={close} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: {gap: 8, paddingHorizontal: GAP, paddingVertical: 6},
  controls: {flexDirection: 'row', gap: 8},
});
