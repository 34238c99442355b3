import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export const AreasScreen = (): ReactElement => <Screen title="Areas">{null}</Screen>;
