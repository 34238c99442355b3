import {createTheme, type CreateThemeOptions} from '@rneui/themed';
import {PALETTES, type Scheme} from './colors';
import {GAP, RADIUS, TARGET} from './metrics';
import {textSize} from './textSize';

/** The look of the @rneui controls, set once. */
export function controlsTheme(scheme: Scheme): CreateThemeOptions {
  const colors = PALETTES[scheme];
  return createTheme({
    mode: scheme,
    [`${scheme}Colors`]: {primary: colors.primary, background: colors.card, black: colors.text},
    components: {
      Button: {radius: RADIUS, buttonStyle: {minHeight: TARGET + 2, gap: 6, paddingHorizontal: 12}},
      Input: {
        renderErrorMessage: false,
        placeholderTextColor: colors.secondary,
        containerStyle: {paddingHorizontal: 0},
        inputContainerStyle: {borderBottomWidth: 0},
        inputStyle: {
          minWidth: 0,
          minHeight: TARGET,
          padding: GAP,
          borderWidth: 1,
          borderRadius: RADIUS,
          borderColor: colors.outline,
          outlineColor: colors.accent,
          fontSize: textSize(17),
        },
      },
    },
  });
}
