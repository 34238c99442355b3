import {useEffect, type ReactElement} from 'react';
import {useUndo} from '../../context/UndoContext';
import type {InterestChange} from '../../hooks/useInterestChange';
import {t} from '../../i18n';
import {ordinal} from '../../utils/ordinal';
import {Toast, toastDuration} from '../undo/Toast';

interface Props {
  change: InterestChange;
  /** The card's position in the coming order; -1 when the filter no longer lets it through. */
  index: number;
  /** How far down the window the finger was. */
  touchY: number;
  onUndo: () => void;
  onTimeout: () => void;
}

/** The toast for a change of level. The list draws it, since its second line follows the order of the cards. */
export function UndoToast({change, index, touchY, onUndo, onTimeout}: Props): ReactElement {
  const {withdraw} = useUndo();
  useEffect(() => {
    withdraw();
    const timer = setTimeout(onTimeout, toastDuration(change.isUndo));
    return () => clearTimeout(timer);
  }, [change, onTimeout, withdraw]);

  return (
    <Toast
      message={change.message}
      detail={index < 0 ? t('list.interest.filteredOut') : t('list.interest.place', {place: ordinal(index + 1)})}
      touchY={touchY}
      onUndo={change.isUndo ? undefined : onUndo}
    />
  );
}
