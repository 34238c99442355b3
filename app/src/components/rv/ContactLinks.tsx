import {useEffect, useState, type ReactElement} from 'react';
import {Linking, Pressable, StyleSheet, View} from 'react-native';
import {useDialogs} from '../../context/DialogContext';
import {t} from '../../i18n';
import {reportError} from '../../services/device/crashReports';
import {GAP, PRESSED, TARGET} from '../../theme';
import type {PhoneNumber} from '../../utils/phoneNumber';
import {IconButton} from '../controls/IconButton';
import {Fact} from '../display/Fact';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';

/** The library's tables of numbers are read only when a record has a contact. */
function useNumbersIn(contact: string): PhoneNumber[] {
  const [find, setFind] = useState<(text: string) => PhoneNumber[]>();
  useEffect(() => {
    import('../../utils/phoneNumber').then(({phoneNumbersIn}) => setFind(() => phoneNumbersIn), reportError);
  }, []);
  return find?.(contact) ?? [];
}

function NumberLine({written, dialled}: PhoneNumber): ReactElement {
  const {tell} = useDialogs();
  const open = (scheme: string, refusal: string): void =>
    void Linking.openURL(`${scheme}:${dialled}`).catch(() => tell({title: refusal}));
  return (
    <View style={styles.line}>
      <Pressable
        testID="call"
        role="button"
        aria-label={t('rv.detail.call', {number: written})}
        onPress={() => open('tel', t('rv.detail.cannotCall'))}
        style={({pressed}) => [styles.call, pressed && PRESSED]}>
        <Icon name="call" />
        <Text tone="accent">{written}</Text>
      </Pressable>
      <IconButton
        testID="text"
        icon="sms"
        label={t('door.record.text', {number: written})}
        onPress={() => open('sms', t('door.record.cannotText'))}
      />
    </View>
  );
}

/** A line for each number, under the contact as it was typed where that says more. */
export function ContactLinks({contact}: {contact: string}): ReactElement {
  const numbers = useNumbersIn(contact);
  const rest = numbers.reduce((text, {written}) => text.replace(written, ''), contact);
  return (
    <>
      {/[^\s,;/]/.test(rest) && <Fact icon="contact-phone" label={t('rv.field.contact')} text={contact} />}
      {numbers.map((number, index) => (
        <NumberLine key={index} {...number} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', marginVertical: -GAP / 2, marginEnd: -12},
  call: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: GAP, minHeight: TARGET},
});
