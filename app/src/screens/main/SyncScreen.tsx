import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export const SyncScreen = (): ReactElement => <Screen title="Sync">{null}</Screen>;
