import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export const GroupScreen = (): ReactElement => <Screen title="Group">{null}</Screen>;
