import {DAY_BLOCKS, suggestBestTime} from '@rvt/rules';
import {useMemo, type ReactElement} from 'react';
import {useWrite} from '../../hooks/useWrite';
import {t} from '../../i18n';
import type {RvRecord} from '../../types';
import {weekdayName} from '../../utils/week';
import {Button} from '../controls/Button';
import {Notice} from '../display/Notice';

export function BestTimeOffer({record: {rv, visits}}: {record: RvRecord}): ReactElement | null {
  const write = useWrite();
  const pattern = useMemo(() => suggestBestTime(visits, rv.bestTimes), [visits, rv.bestTimes]);
  if (!pattern) {
    return null;
  }
  const {block, met} = pattern;
  const {name} = DAY_BLOCKS.find(({startMin}) => startMin === block.startMin)!;
  const bestTimes = [...rv.bestTimes, block];
  return (
    <>
      <Notice text={t(`door.pattern.${name}`, {count: met, weekday: weekdayName(block.weekday, 'long')})} />
      <Button
        kind="outline"
        icon="schedule"
        title={t('door.pattern.save')}
        onPress={() => void write({op: 'update', entity: 'returnVisit', id: rv.id, fields: {bestTimes}})}
      />
    </>
  );
}
