import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export const InboxScreen = (): ReactElement => <Screen title="Inbox">{null}</Screen>;
