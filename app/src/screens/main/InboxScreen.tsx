import sortBy from 'lodash/sortBy';
import {useMemo, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/display/EmptyState';
import {Text} from '../../components/display/Text';
import {InboxCard} from '../../components/inbox/InboxCard';
import {TabScreen} from '../../components/layout/TabScreen';
import {OncePulled} from '../../components/sync/OncePulled';
import {useInboxItems, useMarkAsRead} from '../../context/InboxContext';
import {t} from '../../i18n';
import {INBOX_SECTIONS, type InboxItem} from '../../services/inbox/item';
import {GAP} from '../../theme';

type Line = InboxItem | {kind: 'heading'; key: InboxItem['section']};

/** An introduction can wait for weeks, and must not bury a question. */
const awaitsIntroduction = (item: InboxItem): boolean =>
  item.kind === 'transfer' && item.transfers[0].state === 'accepted';

const underHeadings = (items: InboxItem[]): Line[] =>
  INBOX_SECTIONS.flatMap(key => {
    const section = items.filter(item => item.section === key);
    return section.length > 0 ? [{kind: 'heading', key}, ...sortBy(section, awaitsIntroduction)] : [];
  });

export function InboxScreen(): ReactElement {
  const items = useInboxItems();
  const fresh = useMarkAsRead(items);
  const lines = useMemo(() => underHeadings(items), [items]);
  return (
    <TabScreen title={t('inbox.title')} scroll={false}>
      <FlatList
        data={lines}
        initialNumToRender={6}
        windowSize={5}
        keyExtractor={line => line.key}
        tabIndex={0}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <OncePulled>
            <EmptyState icon="inbox" title={t('inbox.empty.title')} message={t('inbox.empty.message')} />
          </OncePulled>
        }
        renderItem={({item: line}) => (
          <View style={styles.line}>
            {line.kind === 'heading' ? (
              <Text variant="strong" tone="secondary" role="heading" aria-level={2} style={styles.heading}>
                {t(`inbox.section.${line.key}`)}
              </Text>
            ) : (
              <InboxCard item={line} isNew={fresh.has(line.key)} />
            )}
          </View>
        )}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  list: {padding: GAP},
  line: {paddingBottom: GAP},
  heading: {paddingHorizontal: 4, paddingTop: 4},
});
