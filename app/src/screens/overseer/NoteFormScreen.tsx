import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export const NoteFormScreen = (): ReactElement => <Screen title="NoteForm">{null}</Screen>;
