import {FlashList} from '@shopify/flash-list';
import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {InboxCard} from '../../components/inbox/InboxCard';
import {TabScreen} from '../../components/TabScreen';
import {Text} from '../../components/Text';
import {useInboxItems, useMarkAsRead} from '../../context/useInbox';
import {t} from '../../i18n';
import {GAP} from '../../theme';
import {INBOX_SECTIONS, type InboxItem} from '../../utils/inbox';

type Line = InboxItem | {kind: 'heading'; key: InboxItem['section']};

const underHeadings = (items: InboxItem[]): Line[] =>
  INBOX_SECTIONS.flatMap(key => {
    const section = items.filter(item => item.section === key);
    return section.length > 0 ? [{kind: 'heading', key}, ...section] : [];
  });

export function InboxScreen(): ReactElement {
  const items = useInboxItems();
  const fresh = useMarkAsRead(items);
  const lines = useMemo(() => underHeadings(items), [items]);
  return (
    <TabScreen title={t('inbox.title')} scroll={false}>
      <FlashList
        data={lines}
        keyExtractor={line => line.key}
        getItemType={line => line.kind}
        // New items belong at the top, in view.
        maintainVisibleContentPosition={{disabled: true}}
        tabIndex={0}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState icon="inbox" title={t('inbox.empty.title')} message={t('inbox.empty.message')} />
        }
        renderItem={({item: line}) => (
          <View style={styles.line}>
            {line.kind === 'heading' ? (
              <Text variant="strong" tone="secondary" role="heading" aria-level={2} style={styles.heading}>
                {t(`inbox.section.${line.key}`)}
              </Text>
            ) : (
              // Keyed, so that a recycled cell never inherits another item's running action.
              <InboxCard key={line.key} item={line} isNew={fresh.has(line.key)} />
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
