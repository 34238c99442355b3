import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {FormikProvider, type FormikProps} from 'formik';
import {createRef, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type ScrollView} from 'react-native';
import {useDialogs} from '../../context/DialogContext';
import {useOutliveSession} from '../../context/interruptedForm';
import {t} from '../../i18n';
import {GAP} from '../../theme';
import {Button} from '../Button';
import {Notice} from '../Notice';
import {OnlineButton} from '../OnlineButton';
import {Screen} from '../Screen';
import {FormScrollContext} from './useReveal';
import {useUnloadWarning} from './useUnloadWarning';

interface Props<Values> {
  title: string;
  form: FormikProps<Values>;
  submitTitle?: string;
  submitTestID?: string;
  /** Submitting needs the server, and the button says so when offline. */
  online?: boolean;
  children: ReactNode;
}

/** A form whose button stays in view, and which asks before it drops what the user entered. */
export function FormScreen<Values extends object>({
  title,
  form,
  submitTitle,
  submitTestID = 'save',
  online,
  children,
}: Props<Values>): ReactElement {
  const navigation = useNavigation();
  const {confirm} = useDialogs();
  const [views] = useState(() => ({scroller: createRef<ScrollView>(), fields: createRef<View>()}));
  const mayDiscard = (): Promise<boolean> =>
    confirm({
      title: t('common.form.discardTitle'),
      message: t('common.form.discardMessage'),
      action: t('common.form.discard'),
      cancel: t('common.form.keepEditing'),
      destructive: true,
    });
  usePreventRemove(form.dirty, async ({data}) => {
    if (form.isSubmitting || (await mayDiscard())) {
      navigation.dispatch(data.action);
    }
  });
  // Sign-in and setup have no way back, and nothing in them is worth a question.
  useUnloadWarning(form.dirty && navigation.canGoBack());
  useOutliveSession(form);

  const Submit = online ? OnlineButton : Button;
  const failure: string | undefined = form.submitCount > 0 && !form.isValid ? t('common.form.check') : form.status;
  const footer = (
    <>
      {failure !== undefined && <Notice tone="error" text={failure} />}
      <Submit
        testID={submitTestID}
        title={submitTitle ?? t('common.save')}
        busy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
  return (
    <FormikProvider value={form}>
      <Screen title={title} footer={footer} scrollRef={views.scroller}>
        <View ref={views.fields} style={styles.fields}>
          <FormScrollContext value={views}>{children}</FormScrollContext>
        </View>
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  fields: {gap: GAP},
});
