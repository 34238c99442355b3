import {useIsFocused} from '@react-navigation/native';
import {useContext, type ReactElement} from 'react';
import {ShownOfferContext} from '../../context/UndoContext';
import {Toast} from './Toast';

/** Each screen draws its own, so an offer outlives the screen that made it and stays clear of the tab bar. */
export function OfferedUndo(): ReactElement | null {
  const shown = useContext(ShownOfferContext);
  return useIsFocused() && shown ? <Toast role="alert" {...shown} /> : null;
}
