import type {ReactElement} from 'react';
import {useSession, useSnapshot} from '../context/SessionContext';
import {ProfileSetupScreen} from '../screens/auth/ProfileSetupScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {GroupFormScreen} from '../screens/group/GroupFormScreen';
import {GroupScreen} from '../screens/group/GroupScreen';
import {PartnerFinderScreen} from '../screens/group/PartnerFinderScreen';
import {PartnerInviteScreen} from '../screens/group/PartnerInviteScreen';
import {TransferFormScreen} from '../screens/group/TransferFormScreen';
import {AvailabilityScreen} from '../screens/main/AvailabilityScreen';
import {DeleteAccountScreen} from '../screens/main/DeleteAccountScreen';
import {EraseScreen} from '../screens/main/EraseScreen';
import {LapsedScreen} from '../screens/main/LapsedScreen';
import {LogVisitScreen} from '../screens/main/LogVisitScreen';
import {MonthPeopleScreen} from '../screens/main/MonthPeopleScreen';
import {MergeTextScreen} from '../screens/main/MergeTextScreen';
import {PinScreen} from '../screens/main/PinScreen';
import {PrivacyScreen} from '../screens/main/PrivacyScreen';
import {ProfileFormScreen} from '../screens/main/ProfileFormScreen';
import {RvDetailScreen} from '../screens/main/RvDetailScreen';
import {RvFormScreen} from '../screens/main/RvFormScreen';
import {SafetyScreen} from '../screens/main/SafetyScreen';
import {SyncScreen} from '../screens/main/SyncScreen';
import {AreasScreen} from '../screens/overseer/AreasScreen';
import {GroupRvsScreen} from '../screens/overseer/GroupRvsScreen';
import {NoteFormScreen} from '../screens/overseer/NoteFormScreen';
import {UncoveredAreasScreen} from '../screens/overseer/UncoveredAreasScreen';
import {screenOptions, Stack} from './Stack';
import {Tabs} from './Tabs';
import {whenOpened} from './whenOpened';

const ImportScreen = whenOpened(async () => (await import('../screens/main/ImportScreen')).ImportScreen);
const ExportScreen = whenOpened(async () => (await import('../screens/main/ExportScreen')).ExportScreen);

export function SignedInStack(): ReactElement {
  const {alone} = useSession();
  const hasProfile = useSnapshot(snapshot => snapshot.account.me.displayName !== '');
  return (
    <Stack.Navigator initialRouteName={alone || hasProfile ? 'Tabs' : 'ProfileSetup'} screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      <Stack.Screen name="GroupForm" component={GroupFormScreen} />
      <Stack.Screen name="Group" component={GroupScreen} />
      <Stack.Screen name="PartnerFinder" component={PartnerFinderScreen} />
      <Stack.Screen name="PartnerInvite" component={PartnerInviteScreen} />
      <Stack.Screen name="TransferForm" component={TransferFormScreen} />
      <Stack.Screen name="Availability" component={AvailabilityScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="LogVisit" component={LogVisitScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="MonthPeople" component={MonthPeopleScreen} />
      <Stack.Screen name="MergeText" component={MergeTextScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Safety" component={SafetyScreen} />
      <Stack.Screen name="Pin" component={PinScreen} />
      <Stack.Screen name="ProfileForm" component={ProfileFormScreen} />
      <Stack.Screen name="RvDetail" component={RvDetailScreen} />
      <Stack.Screen name="RvForm" component={RvFormScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="Areas" component={AreasScreen} />
      <Stack.Screen name="GroupRvs" component={GroupRvsScreen} />
      <Stack.Screen name="UncoveredAreas" component={UncoveredAreasScreen} />
      <Stack.Screen name="Lapsed" component={LapsedScreen} />
      <Stack.Screen name="NoteForm" component={NoteFormScreen} />
      {alone && <Stack.Screen name="SignIn" component={SignInScreen} />}
      {alone && <Stack.Screen name="Erase" component={EraseScreen} />}
    </Stack.Navigator>
  );
}
