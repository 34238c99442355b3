import {Picker} from '@react-native-picker/picker';
import {useState, type ComponentProps, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {t} from '../../i18n';
import {useColors} from '../../theme';
import {Dialog} from '../dialog/Dialog';
import {Button} from './Button';
import type {Select as InPlace} from './Select';

type Props<Value extends string> = ComponentProps<typeof InPlace<Value>>;

/** The wheel reports every row that it rests on, so it turns in a dialog and only "OK" chooses. */
export function Select<Value extends string>({label, options, value, onChange, testID}: Props<Value>): ReactElement {
  const colors = useColors();
  const [resting, setResting] = useState<Value | null>(null);
  const title = options.find(option => option.value === value)?.label ?? label;
  const open = (): void => {
    Keyboard.dismiss();
    setResting(value);
  };
  const close = (chosen: Value): void => {
    setResting(null);
    if (chosen !== value) {
      onChange(chosen);
    }
  };
  return (
    <>
      <Button
        testID={testID}
        kind="outline"
        icon="unfold-more"
        title={title}
        label={title === label ? label : t('common.labelled', {label, value: title})}
        onPress={open}
      />
      {resting !== null && (
        <Dialog
          title={label}
          onClose={() => close(value)}
          footer={
            <>
              <Button testID="wheel-ok" title={t('common.ok')} onPress={() => close(resting)} />
              <Button kind="plain" title={t('common.cancel')} onPress={() => close(value)} />
            </>
          }>
          <Picker
            testID="wheel"
            accessibilityLabel={label}
            selectedValue={resting}
            onValueChange={row => setResting(row)}
            itemStyle={{color: colors.text}}>
            {options.map(option => (
              <Picker.Item key={option.value} {...option} />
            ))}
          </Picker>
        </Dialog>
      )}
    </>
  );
}
