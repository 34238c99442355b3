import type {ReactElement} from 'react';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {screenOptions, Stack} from './Stack';
import {worded} from './worded';

const SignIn = worded(SignInScreen);

export function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="SignIn" component={SignIn} />
    </Stack.Navigator>
  );
}
