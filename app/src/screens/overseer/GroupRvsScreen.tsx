import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export const GroupRvsScreen = (): ReactElement => <Screen title="GroupRvs">{null}</Screen>;
