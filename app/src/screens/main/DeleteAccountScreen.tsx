import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export const DeleteAccountScreen = (): ReactElement => <Screen title="DeleteAccount">{null}</Screen>;
