import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useCovered} from '../../context/CoveredContext';
import {useBackButton} from '../../hooks/useBackButton';
import {usePostponeUpdate} from '../../hooks/usePostponeUpdate';
import {t} from '../../i18n';
import {GAP, RADIUS, themedStyles, useHasLargeText} from '../../theme';
import {Button} from '../controls/Button';
import {Text} from '../display/Text';
import {NEVER_FOCUSED, useReturnFocus} from '../layout/focus';

interface Props {
  title: string;
  onClose: () => void;
  /** Words the way out, which is Cancel otherwise. */
  closeTitle?: string;
  /** Takes the place of that button. Either stays in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Shown while mounted. It stands in for `Alert.alert`, which does nothing in a browser. */
export function Dialog({
  title,
  onClose,
  closeTitle = t('common.cancel'),
  footer,
  children,
}: Props): ReactElement | null {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const large = useHasLargeText();
  usePostponeUpdate();
  useReturnFocus();
  const covered = useCovered();
  useBackButton(covered ? undefined : onClose);
  // A modal would stand in front of the lock.
  if (covered) {
    return null;
  }
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View style={[styles.centred, !large && styles.inset, {paddingTop: top + GAP, paddingBottom: bottom + GAP}]}>
          {/* A browser's first focus lands here, so a long question opens at its top and Enter answers nothing. */}
          <View tabIndex={-1} style={styles.dialog}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <Text variant={large ? 'heading' : 'title'} role="heading" aria-level={2}>
                {title}
              </Text>
              {children}
            </ScrollView>
            <View style={styles.footer}>
              {footer ?? <Button kind="outline" title={closeTitle} onPress={onClose} />}
            </View>
          </View>
          <Pressable aria-hidden {...NEVER_FOCUSED} onPress={onClose} style={StyleSheet.absoluteFill} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  backdrop: {flex: 1, backgroundColor: colors.scrim},
  centred: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GAP,
  },
  inset: {paddingHorizontal: 2 * GAP},
  dialog: {
    zIndex: 1,
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: RADIUS,
    backgroundColor: colors.dialog,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  footer: {gap: GAP, padding: 16, paddingTop: GAP / 2},
  content: {gap: GAP, padding: 16, paddingBottom: GAP / 2},
}));
