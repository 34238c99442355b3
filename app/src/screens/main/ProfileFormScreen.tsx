import type {ReactElement} from 'react';
import {ProfileForm} from '../../components/profile/ProfileForm';
import type {ScreenOf} from '../../navigation/types';

export const ProfileFormScreen = ({navigation}: ScreenOf<'ProfileForm'>): ReactElement => (
  <ProfileForm onSaved={() => navigation.popTo('Tabs')} />
);
