import {asciiDigits} from '@rvt/rules';
import range from 'lodash/range';
import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {useCovered} from '../../context/CoveredContext';
import {t} from '../../i18n';
import {explain} from '../../services/explain';
import {GAP, PRESSED, textSize, themedStyles} from '../../theme';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';
import {useTypedKeys} from './useTypedKeys';

const BACKSPACE = 'Backspace';
const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['', '0', BACKSPACE],
];

interface Props {
  title: string;
  digits: number;
  /** Shows what is typed, as for a code that is being copied. */
  plain?: boolean;
  /** Called at the last digit. It may resolve to a sentence on what was wrong. */
  onEntered: (entered: string) => Promise<string | void>;
  /** Under the keys. */
  children?: ReactNode;
}

export function DigitPad({title, digits, plain, onEntered, children}: Props): ReactElement {
  const styles = useStyles();
  const covered = useCovered();
  const [entered, setEntered] = useState('');
  const [wrong, setWrong] = useState('');
  // Two keys can land before a render.
  const latest = useRef('');
  const enter = (text: string): void => setEntered((latest.current = text));

  async function press(key: string): Promise<void> {
    if (covered || latest.current.length === digits || !(key === BACKSPACE || /^\d$/.test(key))) {
      return;
    }
    enter(key === BACKSPACE ? latest.current.slice(0, -1) : latest.current + key);
    if (latest.current.length === digits) {
      setWrong((await onEntered(latest.current).catch(explain)) ?? '');
      enter('');
    }
  }
  useTypedKeys(key => press(asciiDigits(key)));

  return (
    <View style={styles.pad}>
      <Text variant="title" role="heading" aria-level={2} aria-live="polite" style={styles.centred}>
        {title}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t('safety.lock.typed', {typed: entered.length, digits})}
        style={styles.marks}>
        {range(digits).map(place =>
          plain ? (
            <Text key={place} variant="title" maxFontSizeMultiplier={1.5} style={styles.plain}>
              {entered[place] ?? ' '}
            </Text>
          ) : (
            <View key={place} style={[styles.dot, place < entered.length && styles.filled]} />
          ),
        )}
      </View>
      {/* Its line is always there, so that no key moves under the finger. */}
      <Text tone="error" role="alert" aria-live="assertive" style={styles.centred}>
        {wrong || '\u00a0'}
      </Text>
      {ROWS.map(row => (
        <View key={row[1]} style={styles.row}>
          {row.map(key =>
            key === '' ? (
              <View key={key} style={styles.place} />
            ) : (
              <Pressable
                key={key}
                role="button"
                aria-label={key === BACKSPACE ? t('safety.lock.backspace') : key}
                onPress={() => press(key)}
                style={({pressed}) => [styles.place, key !== BACKSPACE && styles.key, pressed && PRESSED]}>
                {key === BACKSPACE ? <Icon name="backspace" size={30} /> : <Text style={styles.digit}>{key}</Text>}
              </Pressable>
            ),
          )}
        </View>
      ))}
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  pad: {width: '100%', maxWidth: 360, alignSelf: 'center', gap: GAP, paddingVertical: GAP},
  centred: {textAlign: 'center'},
  marks: {flexDirection: 'row', direction: 'ltr', justifyContent: 'center', gap: 14, paddingTop: GAP},
  dot: {width: 22, height: 22, borderRadius: 11, borderWidth: 2, borderColor: colors.accent},
  filled: {backgroundColor: colors.accent},
  plain: {width: 30, textAlign: 'center', borderBottomWidth: 2, borderColor: colors.accent},
  // A keypad runs the same way in every language.
  row: {flexDirection: 'row', direction: 'ltr', gap: GAP},
  place: {
    flex: 1,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
  },
  key: {borderRadius: 36, borderColor: colors.outline, backgroundColor: colors.card},
  digit: {fontSize: textSize(30), fontWeight: '600'},
}));
