import type {Interest} from '@rvt/rules';
import {memo, type ReactElement} from 'react';
import {useLanguage} from '../../context/LanguageContext';
import {TARGET, textSize, themedStyles, useColors, useScheme, useTextScale} from '../../theme';
import {INTEREST_COLORS} from '../../theme/interest';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';
import {FixedLine} from './FixedLine';
import {levelWords} from './levelWords';
import {Radio} from './Radio';
import type {RadioProps} from './radioProps';

interface Props extends Pick<RadioProps, 'checked' | 'groupName' | 'ref'> {
  level: Interest;
  withWord: boolean;
  onChoose: (level: Interest) => void;
}

/** Room for the tick and a bold 100%. */
const MIN_WIDTH = 62;

export const LevelButton = memo(function LevelButton({
  level,
  checked,
  withWord,
  onChoose,
  ...radio
}: Props): ReactElement {
  useLanguage();
  const styles = useStyles();
  const {secondary} = useColors();
  const {fill, ink, edge} = INTEREST_COLORS[useScheme()][level];
  const scale = useTextScale();
  const {percent, word, spoken} = levelWords(level);
  const color = checked ? ink : secondary;
  return (
    <Radio
      {...radio}
      testID={`interest-${level}`}
      checked={checked}
      onPress={() => checked || onChoose(level)}
      label={spoken}
      style={[
        styles.button,
        {minWidth: MIN_WIDTH * scale},
        withWord && styles.tall,
        checked && {backgroundColor: fill, borderColor: edge},
      ]}>
      <FixedLine>
        {checked && <Icon name="check" size={16 * scale} color={color} />}
        <Text style={[styles.percent, checked && styles.bold, {color}]}>{percent}</Text>
      </FixedLine>
      {withWord && <Text style={[styles.word, {color}]}>{word}</Text>}
    </Radio>
  );
});

const useStyles = themedStyles(colors => ({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TARGET,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: 8,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  tall: {minHeight: 68},
  percent: {flexShrink: 0},
  bold: {fontWeight: '700'},
  word: {fontSize: textSize(13)},
}));
