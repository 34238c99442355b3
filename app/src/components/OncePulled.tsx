import type {ReactElement} from 'react';
import {useSyncStatus} from '../context/SessionContext';
import {Spinner} from './Spinner';

/** Holds back what would be untrue before the first pull, such as "nothing here". */
export const OncePulled = ({children}: {children: ReactElement}): ReactElement =>
  useSyncStatus().hasPulled ? children : <Spinner />;
