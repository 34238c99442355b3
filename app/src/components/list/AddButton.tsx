import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import {t} from '../../i18n';
import {GAP, PRESSED, themedStyles} from '../../theme';
import {Icon} from '../display/Icon';

const SIZE = 56;
const MARGIN = 16;

/** What the button takes from the bottom right corner. */
export const ADD_BUTTON_SPACE = SIZE + MARGIN + GAP;

export function AddButton(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Pressable
      testID="add-rv"
      role="button"
      aria-label={t('list.add')}
      onPress={() => navigation.navigate('RvForm')}
      style={({pressed}) => [styles.button, pressed && PRESSED]}>
      <Icon name="add" size={30} tone="onPrimary" />
    </Pressable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    position: 'absolute',
    right: MARGIN,
    bottom: MARGIN,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE / 2,
    backgroundColor: colors.primary,
    // A ring sets it apart from a blue level button that scrolls under it.
    boxShadow: `0 0 0 2px ${colors.card}`,
  },
}));
