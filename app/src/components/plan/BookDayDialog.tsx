import type {Day} from '@rvt/rules';
import type {ReactElement} from 'react';
import {useWrite} from '../../hooks/useWrite';
import {DayDialog} from '../form/DayDialog';

interface Props {
  rvId: string;
  title: string;
  min: Day;
  onClose: () => void;
}

/** One tap books the next visit. An earlier time is dropped, since nobody agreed to it for the new day. */
export function BookDayDialog({rvId, ...dialog}: Props): ReactElement {
  const write = useWrite();
  return (
    <DayDialog
      {...dialog}
      chosen={null}
      onChoose={nextVisitAt => write({op: 'update', entity: 'returnVisit', id: rvId, fields: {nextVisitAt}})}
    />
  );
}
