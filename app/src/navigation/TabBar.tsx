import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {Icon} from '../components/display/Icon';
import {Text} from '../components/display/Text';
import {useUnreadCount} from '../context/InboxContext';
import {useLanguage} from '../context/LanguageContext';
import {t} from '../i18n';
import {MAX_WIDTH, PRESSED, themedStyles, useLabelSize} from '../theme';
import {onSpaceKey} from '../utils/keyboard';
import type {TabParams} from './types';

const TABS = {
  Visits: {icon: 'home', word: 'visits'},
  Inbox: {icon: 'inbox', word: 'inbox'},
  Overseer: {icon: 'groups', word: 'overseer'},
  Profile: {icon: 'person', word: 'profile'},
} as const;

/** The stock bar has a fixed height, which cuts off large text. */
export function TabBar({state, descriptors, navigation, insets}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  useLanguage();
  const unread = useUnreadCount();
  const labelSize = useLabelSize();
  const sideways = descriptors[state.routes[state.index]!.key]?.options.tabBarPosition === 'left';
  const frame = sideways
    ? [styles.rail, {paddingStart: Math.max(insets.left, insets.right), paddingTop: insets.top}]
    : styles.bar;
  return (
    <View role="navigation" style={[frame, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={sideways ? styles.railTabs : styles.tabs}>
        {state.routes.map((route, index) => {
          const {icon, word} = TABS[route.name as keyof TabParams];
          const selected = index === state.index;
          const tone = selected ? 'accent' : 'secondary';
          const count = word === 'inbox' ? unread : 0;
          const open = (): void => {
            navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
            navigation.navigate(route.name);
          };
          return (
            <Pressable
              key={route.key}
              testID={`tab-${word}`}
              role="tab"
              aria-selected={selected}
              aria-label={count > 0 ? t('common.tab.unread', {count}) : t(`common.tab.${word}`)}
              onPress={open}
              {...onSpaceKey(open)}
              style={({pressed}) => [styles.tab, pressed && PRESSED]}>
              <View style={styles.icon}>
                <Icon name={icon} size={26} tone={tone} />
                {count > 0 && (
                  <Text variant="strong" tone="onPrimary" style={[styles.count, labelSize]}>
                    {count}
                  </Text>
                )}
              </View>
              <Text variant={selected ? 'strong' : 'body'} tone={tone} style={labelSize}>
                {t(`common.tab.${word}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {alignItems: 'center', backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border},
  tabs: {flexDirection: 'row', width: '100%', maxWidth: MAX_WIDTH},
  rail: {backgroundColor: colors.card, borderEndWidth: 1, borderColor: colors.border},
  railTabs: {flex: 1, minWidth: 80, paddingHorizontal: 6},
  tab: {flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: 58, paddingVertical: 4},
  icon: {alignSelf: 'stretch', alignItems: 'center'},
  count: {
    position: 'absolute',
    top: -5,
    start: '56%',
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: 12,
    overflow: 'hidden',
    textAlign: 'center',
    backgroundColor: colors.primary,
  },
}));
