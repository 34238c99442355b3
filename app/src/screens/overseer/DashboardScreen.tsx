import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export const DashboardScreen = (): ReactElement => <Screen title="Dashboard">{null}</Screen>;
