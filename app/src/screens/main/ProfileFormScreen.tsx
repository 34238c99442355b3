import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export const ProfileFormScreen = (): ReactElement => <Screen title="ProfileForm">{null}</Screen>;
