import {memo, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {useLanguage} from '../../context/LanguageContext';
import {t} from '../../i18n';
import {LARGEST_TITLE_SCALE, MAX_WIDTH, PRESSED, TARGET, themedStyles, useSizeUpTo} from '../../theme';
import {onSpaceKey} from '../../utils/keyboard';
import {Text} from '../display/Text';

const VIEWS = ['list', 'plan', 'month'] as const;
export type VisitsView = (typeof VIEWS)[number];

interface Props {
  chosen: VisitsView;
  onChoose: (view: VisitsView) => void;
}

export const ViewTabs = memo(function ViewTabs({chosen, onChoose}: Props): ReactElement {
  useLanguage();
  const styles = useStyles();
  const size = useSizeUpTo(16, LARGEST_TITLE_SCALE);
  return (
    <View role="tablist" style={styles.tabs}>
      {VIEWS.map(view => {
        const selected = view === chosen;
        const choose = (): void => onChoose(view);
        return (
          <Pressable
            key={view}
            testID={`view-${view}`}
            role="tab"
            aria-selected={selected}
            onPress={choose}
            {...onSpaceKey(choose)}
            style={({pressed}) => [styles.tab, selected && styles.selected, pressed && PRESSED]}>
            <Text variant={selected ? 'strong' : 'body'} tone={selected ? 'accent' : 'secondary'} style={size}>
              {t(`list.view.${view}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  tabs: {flexDirection: 'row', flexWrap: 'wrap', width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center'},
  tab: {
    flexGrow: 1,
    minWidth: '28%',
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TARGET,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selected: {borderColor: colors.accent},
}));
