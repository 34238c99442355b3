import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export const PartnerFinderScreen = (): ReactElement => <Screen title="PartnerFinder">{null}</Screen>;
