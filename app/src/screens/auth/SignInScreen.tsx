import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export const SignInScreen = (): ReactElement => <Screen title="SignIn">{null}</Screen>;
