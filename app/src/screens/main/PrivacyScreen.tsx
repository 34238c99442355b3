import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export const PrivacyScreen = (): ReactElement => <Screen title="Privacy">{null}</Screen>;
