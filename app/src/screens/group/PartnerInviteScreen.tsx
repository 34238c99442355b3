import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export const PartnerInviteScreen = (): ReactElement => <Screen title="PartnerInvite">{null}</Screen>;
