import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export const LogVisitScreen = (): ReactElement => <Screen title="LogVisit">{null}</Screen>;
