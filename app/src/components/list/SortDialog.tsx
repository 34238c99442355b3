import {MAX_WAITING_POINTS, SORTS, type Sort} from '@rvt/rules';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {t} from '../../i18n';
import {GAP, PRESSED, themedStyles} from '../../theme';
import {onSpaceKey} from '../../utils/keyboard';
import {Dialog} from '../dialog/Dialog';
import {ControlIcon} from '../display/ControlIcon';
import {Text} from '../display/Text';

interface Props {
  chosen: Sort;
  onChoose: (sort: Sort) => void;
  onClose: () => void;
}

export function SortDialog({chosen, onChoose, onClose}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Dialog title={t('list.sort.title')} onClose={onClose} closeTitle={t('common.close')}>
      <View role="radiogroup" aria-label={t('list.sort.title')} style={styles.options}>
        {SORTS.map(sort => {
          const checked = sort === chosen;
          const choose = (): void => {
            onChoose(sort);
            onClose();
          };
          return (
            <Pressable
              key={sort}
              testID={`sort-${sort}`}
              role="radio"
              aria-checked={checked}
              onPress={choose}
              {...onSpaceKey(choose)}
              style={({pressed}) => [styles.option, checked && styles.checked, pressed && PRESSED]}>
              <ControlIcon name={checked ? 'radio-button-checked' : 'radio-button-unchecked'} />
              <View style={styles.words}>
                <Text variant="strong">{t(`list.sort.name.${sort}`)}</Text>
                <Text variant="small" tone="secondary">
                  {t(`list.sort.meaning.${sort}`, {limit: MAX_WAITING_POINTS})}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </Dialog>
  );
}

const useStyles = themedStyles(colors => ({
  options: {gap: 4},
  option: {flexDirection: 'row', alignItems: 'center', gap: GAP, padding: GAP, borderRadius: 8},
  checked: {backgroundColor: colors.accentSoft},
  words: {flex: 1, gap: 2},
}));
