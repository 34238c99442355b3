import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export const TransferFormScreen = (): ReactElement => <Screen title="TransferForm">{null}</Screen>;
