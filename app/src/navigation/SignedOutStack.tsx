import type {ReactElement} from 'react';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {screenOptions, Stack} from './Stack';

export function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}
