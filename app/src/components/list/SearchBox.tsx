import {useState, type ReactElement} from 'react';
import {TextInput, View} from 'react-native';
import {t} from '../../i18n';
import {TARGET, textSize, themedStyles, useColors, useHasLargeText} from '../../theme';
import {IconButton} from '../controls/IconButton';
import {Icon} from '../display/Icon';

interface Props {
  query: string;
  onChange: (query: string) => void;
  onFocus?: () => void;
}

export function SearchBox({query, onChange, onFocus}: Props): ReactElement {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  // Large text needs the icon's room for the word.
  const hasIcon = !useHasLargeText() && query === '';
  return (
    <View style={[styles.box, focused && styles.focused]}>
      {hasIcon && (
        <View style={styles.icon}>
          <Icon name="search" size={20} tone="secondary" />
        </View>
      )}
      <TextInput
        testID="search"
        role="searchbox"
        aria-label={t('list.search')}
        placeholder={t('list.search')}
        placeholderTextColor={useColors().secondary}
        value={query}
        onChangeText={onChange}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="search"
        style={[styles.input, hasIcon && styles.afterIcon]}
      />
      {query !== '' && <IconButton icon="close" label={t('list.clearSearch')} onPress={() => onChange('')} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: TARGET,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  focused: {borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}`},
  icon: {position: 'absolute', start: 12, pointerEvents: 'none'},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingStart: 16,
    paddingVertical: 0,
    color: colors.text,
    fontSize: textSize(16),
    // The box around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  afterIcon: {paddingStart: 36},
}));
