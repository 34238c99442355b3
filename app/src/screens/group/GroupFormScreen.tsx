import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export const GroupFormScreen = (): ReactElement => <Screen title="GroupForm">{null}</Screen>;
