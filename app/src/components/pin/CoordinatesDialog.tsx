import {readCoordinates, type Pin} from '@rvt/rules';
import {FormikProvider, useFormik} from 'formik';
import type {ReactElement} from 'react';
import {t} from '../../i18n';
import {Button} from '../controls/Button';
import {Dialog} from '../dialog/Dialog';
import {TextField} from '../form/TextField';

interface Props {
  onSet: (pin: Pin) => void;
  onCancel: () => void;
}

/** A dialog, so that the form under it cannot be saved while typed coordinates wait to be applied. */
export function CoordinatesDialog({onSet, onCancel}: Props): ReactElement {
  const form = useFormik({
    initialValues: {coordinates: ''},
    onSubmit: async ({coordinates}, {setFieldError}) => {
      const reading = readCoordinates(coordinates);
      if ('pin' in reading) {
        onSet(reading.pin);
      } else {
        setFieldError('coordinates', t(`device.pin.problem.${reading.problem}`));
      }
    },
  });
  return (
    // Only Cancel drops what was typed. A stray tap outside applies it.
    <Dialog
      title={t('device.pin.type')}
      onClose={form.dirty ? form.submitForm : onCancel}
      footer={
        <>
          <Button title={t('device.pin.set')} onPress={form.submitForm} />
          <Button kind="outline" title={t('common.cancel')} onPress={onCancel} />
        </>
      }>
      <FormikProvider value={form}>
        <TextField
          name="coordinates"
          testID="coordinates"
          label={t('device.pin.coordinates')}
          hint={t('device.pin.hint')}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
    </Dialog>
  );
}
