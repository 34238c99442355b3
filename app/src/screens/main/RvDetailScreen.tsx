import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export const RvDetailScreen = (): ReactElement => <Screen title="RvDetail">{null}</Screen>;
