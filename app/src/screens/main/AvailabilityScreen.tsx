import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export const AvailabilityScreen = (): ReactElement => <Screen title="Availability">{null}</Screen>;
