import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {FormikProvider, type FormikProps} from 'formik';
import {useCallback, useRef, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type ScrollView} from 'react-native';
import {useDialogs} from '../../context/DialogContext';
import {usePostponeUpdate} from '../../hooks/usePostponeUpdate';
import {t} from '../../i18n';
import {GAP} from '../../theme';
import {Button} from '../controls/Button';
import {OnlineButton} from '../controls/OnlineButton';
import {Notice} from '../display/Notice';
import {Screen} from '../layout/Screen';
import {discardQuestion} from './discardQuestion';
import {RevealContext} from './RevealContext';
import {useDraft} from './useDraft';
import {useUnloadWarning} from './useUnloadWarning';

interface Props<Values> {
  title: string;
  form: FormikProps<Values>;
  /** At the right of the header. */
  actions?: ReactNode;
  submitTitle?: string;
  submitTestID?: string;
  /** Submitting needs the server, and the button says so when offline. */
  online?: boolean;
  onBack?: () => void;
  /** What the form adds to. The button then stands between the fields and this, and not at the foot of the screen. */
  list?: ReactNode;
  children: ReactNode;
}

/** A form whose button stays in view, and which asks before it drops what the user entered. */
export function FormScreen<Values extends object>({
  title,
  form,
  actions,
  submitTitle,
  submitTestID = 'save',
  online,
  onBack,
  list,
  children,
}: Props<Values>): ReactElement {
  const navigation = useNavigation();
  const {confirm} = useDialogs();
  const mayDiscard = (): Promise<boolean> => confirm({...discardQuestion(), cancel: t('common.form.keepEditing')});
  usePreventRemove(form.dirty, async ({data}) => {
    if (form.isSubmitting || (await mayDiscard())) {
      navigation.dispatch(data.action);
    }
  });
  // Sign-in and setup have no way back, and nothing in them is worth a question.
  useUnloadWarning(form.dirty && navigation.canGoBack());
  usePostponeUpdate(form.dirty || navigation.canGoBack());
  useDraft(form);

  const scroller = useRef<ScrollView>(null);
  const fields = useRef<View>(null);
  const reveal = useCallback((field: View | null) => {
    if (fields.current) {
      field?.measureLayout(fields.current, (_, y) => scroller.current?.scrollTo({y, animated: false}));
    }
  }, []);

  const Submit = online ? OnlineButton : Button;
  const failure: string | undefined = form.submitCount > 0 && !form.isValid ? t('common.form.check') : form.status;
  const submit = (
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
      <Screen title={title} actions={actions} onBack={onBack} footer={!list && submit} scrollRef={scroller}>
        <View ref={fields} style={styles.fields}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
        {list && submit}
        {list}
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  fields: {gap: GAP},
});
