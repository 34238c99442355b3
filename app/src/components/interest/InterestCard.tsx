import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSession} from '../../context/SessionContext';
import {useInterestChange} from '../../hooks/useInterestChange';
import {t} from '../../i18n';
import {GAP, TARGET, useHasLargeText, useTextScale} from '../../theme';
import type {RvRecord} from '../../types';
import {isMine} from '../../utils/people';
import {Button} from '../controls/Button';
import {Announcer} from '../display/Announcer';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';
import {InterestControl} from './InterestControl';
import {PlaceOnList} from './PlaceOnList';

export function InterestCard({record: {rv}}: {record: RvRecord}): ReactElement {
  const mine = isMine(rv, useSession().userId);
  const {change, announcement, setInterest, undo} = useInterestChange();
  const undoable = change && !change.isUndo;
  const scale = useTextScale();
  const large = useHasLargeText();
  return (
    <Card testID="interest-card">
      {/* Always as tall as the Undo button, so the levels stay under the finger when it appears. */}
      <View style={[styles.title, {height: Math.max(TARGET, 20 * scale + 2 * GAP)}]}>
        <Text variant="heading" role="heading" aria-level={2} style={styles.heading}>
          {t('list.interest.title')}
        </Text>
        {undoable && !large && (
          <Text variant="small" tone="secondary">
            {t('list.interest.was', {level: change.from})}
          </Text>
        )}
        {undoable && <Button testID="undo" kind="plain" title={t('door.undo.action')} onPress={() => undo(change)} />}
      </View>
      <InterestControl
        withWords
        value={rv.interest}
        personName={rv.alias}
        onChange={mine ? level => setInterest(rv.id, level) : undefined}
      />
      {mine && rv.status !== 'archived' ? (
        <PlaceOnList rvId={rv.id} />
      ) : (
        <Text variant="small" tone="secondary">
          {t(mine ? 'list.why.archived' : 'list.why.readOnly')}
        </Text>
      )}
      <Announcer text={announcement} />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: {flexDirection: 'row', alignItems: 'center', marginVertical: -GAP, marginEnd: -GAP},
  heading: {flexGrow: 1},
});
