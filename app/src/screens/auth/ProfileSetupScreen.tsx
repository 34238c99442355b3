import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export const ProfileSetupScreen = (): ReactElement => <Screen title="ProfileSetup">{null}</Screen>;
