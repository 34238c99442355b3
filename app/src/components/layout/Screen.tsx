import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode, Ref} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBackButton} from '../../hooks/useBackButton';
import {t} from '../../i18n';
import {
  GAP,
  LARGEST_TITLE_SCALE,
  MAX_WIDTH,
  themedStyles,
  useHasLargeText,
  useIsSideways,
  useSizeUpTo,
} from '../../theme';
import {IconButton} from '../controls/IconButton';
import {Text} from '../display/Text';
import {OfferedUndo} from '../undo/OfferedUndo';
import {useScreenFocus} from './focus';

export interface ScreenProps {
  title: string;
  /** At the right of the header. */
  actions?: ReactNode;
  /** At the foot of the header. */
  tabs?: ReactNode;
  /** Under the header, outside the scrolling part. */
  banner?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** False for a screen that brings its own list. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** A tab has no way back, and its tab bar clears the home bar. */
  inTab?: boolean;
  /** For a step that is no screen of its own, and so has its own way back. */
  onBack?: () => void;
  children: ReactNode;
}

/** The frame of every screen. Its header is our own, because a native one cannot grow with large text. */
export function Screen({
  title,
  actions,
  tabs,
  banner,
  footer,
  scroll = true,
  scrollRef,
  inTab = false,
  onBack,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const sideways = useIsSideways();
  const tabsInBar = !useHasLargeText() && sideways;
  const side = Math.max(insets.left, insets.right);
  const sides = {paddingStart: inTab && sideways ? 0 : side, paddingEnd: side};
  const foot = {paddingBottom: inTab && !sideways ? 0 : insets.bottom};
  const clear = {marginStart: sides.paddingStart, marginEnd: side, marginBottom: footer ? 0 : foot.paddingBottom};
  const frame = useScreenFocus();
  const canGoBack = onBack !== undefined || (!inTab && navigation.canGoBack());
  const titleSize = useSizeUpTo(20, LARGEST_TITLE_SCALE);
  useBackButton(onBack);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View ref={frame} style={styles.fill}>
        <View role="banner" style={[styles.header, sides, {paddingTop: insets.top}]}>
          <View style={[styles.column, styles.bar]}>
            {canGoBack && (
              <IconButton
                testID="back"
                icon="arrow-back"
                label={t('common.back')}
                onPress={onBack ?? navigation.goBack}
              />
            )}
            <View style={styles.titleAndActions}>
              <Text
                variant="title"
                tone="accent"
                role="heading"
                style={[styles.title, titleSize, !canGoBack && styles.inset]}>
                {title}
              </Text>
              {tabsInBar && tabs && <View style={styles.tabs}>{tabs}</View>}
              <View style={styles.actions}>{actions}</View>
            </View>
          </View>
          {!tabsInBar && tabs}
        </View>
        <View role="main" style={styles.fill}>
          <View style={sides}>{banner}</View>
          <View style={[styles.fill, clear]}>
            {scroll ? (
              <ScrollView
                ref={scrollRef}
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.column, styles.content]}>
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.column, styles.fill]}>{children}</View>
            )}
            {/* On a form it would cover a field, next to Save. */}
            {!footer && <OfferedUndo />}
          </View>
          {footer && (
            <View style={[styles.footer, sides, foot]}>
              <View style={[styles.column, styles.content]}>{footer}</View>
            </View>
          )}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.ground},
  fill: {flex: 1},
  column: {width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center'},
  content: {gap: GAP, padding: GAP},
  header: {backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.border},
  footer: {backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border},
  tabs: {width: '42%', alignSelf: 'flex-end', marginEnd: GAP},
  bar: {flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 4},
  titleAndActions: {flex: 1, flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1, paddingHorizontal: 4, paddingVertical: 6},
  inset: {paddingStart: 12},
  actions: {flexDirection: 'row', alignItems: 'center'},
}));
