import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../context/LanguageContext';
import {useAccount} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import type {InboxItem} from '../../services/inbox/item';
import {useHasLargeText} from '../../theme';
import {Badge} from '../display/Badge';
import {SpareIcon} from '../display/SpareIcon';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';
import {contentOf} from './content';

export const InboxCard = memo(function InboxCard({item, isNew}: {item: InboxItem; isNew: boolean}): ReactElement {
  useLanguage();
  const navigation = useNavigation();
  const {icon, title, body} = contentOf(item, useAccount(), useToday());
  const large = useHasLargeText();
  const rv = item.record?.rv;
  return (
    <Card testID="inbox-item">
      <View style={styles.head}>
        <SpareIcon name={icon} />
        <View style={styles.words}>
          <Text variant="heading" role="heading" aria-level={3} style={!large && styles.title}>
            {title}
          </Text>
          {isNew && <Badge tone="success" text={t('inbox.new')} />}
        </View>
      </View>
      {rv && <Row icon="home" label={rv.alias} onPress={() => navigation.navigate('RvDetail', {rvId: rv.id})} />}
      {body}
    </Card>
  );
});

const styles = StyleSheet.create({
  head: {flexDirection: 'row', alignItems: 'center', gap: 6},
  words: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 4},
  title: {flex: 1},
});
