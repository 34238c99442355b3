import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useSnapshot} from '../context/SessionContext';
import {useFollowInvitation} from '../hooks/useFollowInvitation';
import {useInboxNotifications} from '../hooks/useInboxNotifications';
import {useReminders} from '../hooks/useReminders';
import {useReopenDrafts} from '../hooks/useReopenDrafts';
import {useShareSync} from '../hooks/useShareSync';
import {InboxScreen} from '../screens/main/InboxScreen';
import {ProfileScreen} from '../screens/main/ProfileScreen';
import {VisitsScreen} from '../screens/main/VisitsScreen';
import {DashboardScreen} from '../screens/overseer/DashboardScreen';
import {useIsSideways} from '../theme';
import {isOverseer} from '../utils/people';
import {TabBar} from './TabBar';
import type {TabParams} from './types';
import {worded} from './worded';

const Tab = createBottomTabNavigator<TabParams>();
const Visits = worded(VisitsScreen);
const Inbox = worded(InboxScreen);
const Dashboard = worded(DashboardScreen);
const Profile = worded(ProfileScreen);

export function Tabs(): ReactElement {
  const overseer = useSnapshot(({account}) => isOverseer(account));
  const tabBarPosition = useIsSideways() ? 'left' : 'bottom';
  useInboxNotifications();
  useReminders();
  useShareSync(false);
  useReopenDrafts();
  useFollowInvitation();
  return (
    <Tab.Navigator screenOptions={{headerShown: false, tabBarPosition}} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Visits" component={Visits} />
      <Tab.Screen name="Inbox" component={Inbox} />
      {overseer && <Tab.Screen name="Overseer" component={Dashboard} />}
      <Tab.Screen name="Profile" component={Profile} />
    </Tab.Navigator>
  );
}
