import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export const RvListScreen = (): ReactElement => <Screen title="RvList">{null}</Screen>;
