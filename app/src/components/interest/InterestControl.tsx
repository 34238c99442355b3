import {INTEREST_LEVELS, type Interest} from '@rvt/rules';
import {createRef, useState, type ReactElement, type RefObject} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../i18n';
import {isLaidOutRightToLeft} from '../../services/platform/direction';
import {useTextScale} from '../../theme';
import {Text} from '../display/Text';
import {Cluster} from '../layout/Cluster';
import {InterestBadge} from './InterestBadge';
import {LevelButton} from './LevelButton';

interface Props {
  value: Interest;
  /** Called only for a level other than `value`. Without it the level is shown, with nothing to press. */
  onChange?: (level: Interest) => void;
  personName?: string;
  /** Adds Low, Medium, High and Very high under the percentages. */
  withWords?: boolean;
}

/** The buttons wrap in pairs, so large text gives two rows of two, or four of one, and never three and one. */
const PAIRS = [INTEREST_LEVELS.slice(0, 2), INTEREST_LEVELS.slice(2)];
const PAIR_WIDTH = 132;

/** How far each key of a browser's radio group moves the choice. */
const KEY_STEPS: Record<string, number> = {ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1, ' ': 0, Enter: 0};
const MIRRORED_STEPS: Record<string, number> = {ArrowLeft: 1, ArrowRight: -1};

const createButtonRefs = (): Record<Interest, RefObject<View | null>> => ({
  25: createRef(),
  50: createRef(),
  75: createRef(),
  100: createRef(),
});

export function InterestControl({value, onChange, personName, withWords = false}: Props): ReactElement {
  const [buttons] = useState(createButtonRefs);
  const flexBasis = PAIR_WIDTH * useTextScale();
  const name = personName ? t('list.interest.of', {name: personName}) : t('list.interest.title');
  if (!onChange) {
    return (
      <Cluster>
        <InterestBadge level={value} />
        <Text variant="strong">{t(`common.interest.${value}`)}</Text>
      </Cluster>
    );
  }

  const keyboard = {
    onKeyDown: (event: {key: string; target: unknown; preventDefault: () => void}) => {
      const step = (isLaidOutRightToLeft() && MIRRORED_STEPS[event.key]) || KEY_STEPS[event.key];
      if (step !== undefined) {
        event.preventDefault();
        const focused = INTEREST_LEVELS.findIndex(level => buttons[level].current === event.target);
        const level = INTEREST_LEVELS.at((focused + step) % INTEREST_LEVELS.length) ?? value;
        buttons[level].current?.focus();
        if (level !== value) {
          onChange(level);
        }
      }
    },
  };
  return (
    <View role="radiogroup" aria-label={name} {...keyboard} style={styles.group}>
      {PAIRS.map(pair => (
        <View key={pair[0]} style={[styles.pair, {flexBasis}]}>
          {pair.map(level => (
            <LevelButton
              key={level}
              ref={buttons[level]}
              level={level}
              checked={level === value}
              withWord={withWords}
              groupName={name}
              onChoose={onChange}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  pair: {flexDirection: 'row', flexWrap: 'wrap', flexGrow: 1, flexShrink: 1, gap: 6},
});
