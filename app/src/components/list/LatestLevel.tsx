import type {Interest, ReturnVisit} from '@rvt/rules';
import type {ReactElement} from 'react';
import {useSnapshot} from '../../context/SessionContext';

interface Props {
  rv: ReturnVisit;
  children: (level: Interest) => ReactElement;
}

/** Follows the level in the store itself, so that a tap renders what shows it and not the card around that. */
export function LatestLevel({rv, children}: Props): ReactElement {
  return children(useSnapshot(({records}) => (records.get(rv.id)?.rv ?? rv).interest));
}
