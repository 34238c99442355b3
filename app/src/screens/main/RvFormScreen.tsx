import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export const RvFormScreen = (): ReactElement => <Screen title="RvForm">{null}</Screen>;
