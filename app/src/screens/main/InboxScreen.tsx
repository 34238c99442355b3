import {useMemo, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/display/EmptyState';
import {Text} from '../../components/display/Text';
import {InboxCard} from '../../components/inbox/InboxCard';
import {TabScreen} from '../../components/layout/TabScreen';
import {OncePulled} from '../../components/sync/OncePulled';
import {useInboxItems} from '../../context/InboxContext';
import {useMarkAsRead} from '../../hooks/useMarkAsRead';
import {t} from '../../i18n';
import {underHeadings} from '../../services/inbox/sections';
import {GAP} from '../../theme';

export function InboxScreen(): ReactElement {
  const items = useInboxItems();
  const fresh = useMarkAsRead(items);
  const lines = useMemo(() => underHeadings(items, fresh), [items, fresh]);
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
