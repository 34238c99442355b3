import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {t} from '../../i18n';
import {useTextScale} from '../../theme';
import {Pill} from '../controls/Pill';
import {HeaderEnd} from '../layout/HeaderEnd';

/** Any narrower, and a long sync status beside the word would wrap the title and move the list. */
const WIDTH_FOR_WORD = 360;

export function AddButton(): ReactElement {
  const navigation = useNavigation();
  const worded = useWindowDimensions().width >= WIDTH_FOR_WORD * useTextScale();
  return (
    <HeaderEnd>
      <Pill
        testID="add-rv"
        icon="add"
        title={worded ? t('list.addShort') : undefined}
        label={t('list.add')}
        filled
        onPress={() => navigation.navigate('RvForm')}
      />
    </HeaderEnd>
  );
}
