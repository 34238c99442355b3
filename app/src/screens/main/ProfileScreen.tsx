import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export const ProfileScreen = (): ReactElement => <Screen title="Profile">{null}</Screen>;
