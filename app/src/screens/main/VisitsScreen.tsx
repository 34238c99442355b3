import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState, type ReactElement} from 'react';
import {InstallOffer} from '../../components/install/InstallOffer';
import {TabScreen} from '../../components/layout/TabScreen';
import {ListView} from '../../components/list/ListView';
import {useListChoices} from '../../components/list/useListChoices';
import {useTouchPause} from '../../components/list/useTouchPause';
import {MonthView} from '../../components/month/MonthView';
import {PlanView} from '../../components/plan/PlanView';
import {AddButton} from '../../components/visits/AddButton';
import {ScrollingView} from '../../components/visits/ScrollingView';
import {ViewTabs, type VisitsView} from '../../components/visits/ViewTabs';
import {t} from '../../i18n';
import type {TabParams} from '../../navigation/types';
import {useHasLargeText} from '../../theme';

/** Opens on the list. A reminder or another screen can ask for a view. */
export function VisitsScreen({navigation, route}: BottomTabScreenProps<TabParams, 'Visits'>): ReactElement {
  const [chosen, setChosen] = useState<VisitsView>('list');
  const asked = route.params?.view;
  const view = asked ?? chosen;
  const setView = useCallback(
    (next: VisitsView) => {
      setChosen(next);
      if (asked) {
        navigation.setParams({view: undefined});
      }
    },
    [asked, navigation],
  );
  const [choices, choose] = useListChoices();
  const focused = useIsFocused();
  const [touched, touches] = useTouchPause();
  const steady = touched && focused;
  useEffect(() => touches.release, [focused, view, touches]);

  return (
    <TabScreen
      title={t(useHasLargeText() ? 'common.tab.visits' : 'list.title')}
      action={<AddButton />}
      tabs={<ViewTabs chosen={view} onChoose={setView} />}
      offer={<InstallOffer steady={steady} />}
      scroll={false}
      steady={steady}>
      {view === 'list' ? (
        <ListView choices={choices} onChoose={choose} frozen={steady} touches={touches} />
      ) : (
        <ScrollingView key={view} {...touches.handlers}>
          {view === 'plan' ? <PlanView /> : <MonthView />}
        </ScrollingView>
      )}
    </TabScreen>
  );
}
