import {NO_FILTER, type Filter, type Sort} from '@rvt/rules';
import {memo, useState, type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {t} from '../../i18n';
import {GAP, RADIUS, themedStyles, useHasLargeText, useTextScale} from '../../theme';
import {Button} from '../controls/Button';
import {Text} from '../display/Text';
import {FilterDialog} from './FilterDialog';
import {chosenLabels} from './filterOptions';
import {SearchBox} from './SearchBox';
import {SortDialog} from './SortDialog';
import {ToolbarPill} from './ToolbarPill';

export interface ListView {
  query: string;
  sort: Sort;
  filter: Filter;
}

interface Props extends ListView {
  /** How many RVs are listed, and how many the user has. */
  count: number;
  total: number;
  onChange: (change: Partial<ListView>) => void;
  onSearchFocus: () => void;
}

/** The search box and two worded pills need this much, at the usual text size. */
const WIDTH_FOR_WORDS = 350;

export const ListToolbar = memo(function ListToolbar({
  query,
  sort,
  filter,
  count,
  total,
  onChange,
  onSearchFocus,
}: Props): ReactElement {
  const styles = useStyles();
  const [dialog, setDialog] = useState<'sort' | 'filter'>();
  const close = (): void => setDialog(undefined);
  const worded = useWindowDimensions().width >= WIDTH_FOR_WORDS * useTextScale() && query === '';
  const large = useHasLargeText();
  const sortName = t(`list.sort.name.${sort}`);
  const chosen = chosenLabels(filter);
  return (
    <View style={styles.toolbar}>
      <View style={styles.controls}>
        <SearchBox query={query} onFocus={onSearchFocus} onChange={typed => onChange({query: typed})} />
        <ToolbarPill
          testID="sort"
          icon="sort"
          label={t('list.sort.label', {sort: sortName})}
          title={worded ? sortName : undefined}
          onPress={() => setDialog('sort')}
        />
        <ToolbarPill
          testID="filter"
          icon="filter-alt"
          label={t('list.filter.title')}
          title={worded ? t('list.filter.title') : undefined}
          filled={chosen.length > 0}
          onPress={() => setDialog('filter')}
        />
      </View>
      {chosen.length > 0 && (
        <View testID="filter-bar" style={styles.filterBar}>
          <View style={styles.words}>
            <Text variant="small" style={styles.count}>
              {t(large ? 'list.filter.share' : 'list.filter.showing', {count, total})}
            </Text>
            {!large && <Text variant="small">{chosen.join(', ')}</Text>}
          </View>
          <Button
            kind="plain"
            title={t('list.filter.clear')}
            label={t('list.filter.clearLabel')}
            onPress={() => onChange({filter: NO_FILTER})}
          />
        </View>
      )}
      {dialog === 'sort' && <SortDialog chosen={sort} onChoose={choice => onChange({sort: choice})} onClose={close} />}
      {dialog === 'filter' && (
        <FilterDialog filter={filter} count={count} onChange={choice => onChange({filter: choice})} onClose={close} />
      )}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  toolbar: {gap: GAP, padding: GAP},
  controls: {flexDirection: 'row', gap: 8},
  filterBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: RADIUS,
    backgroundColor: colors.accentSoft,
  },
  words: {flex: 1, paddingVertical: 6},
  count: {fontWeight: '700'},
}));
