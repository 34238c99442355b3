import Clipboard from '@react-native-clipboard/clipboard';
import {useEffect, useState, type ReactElement} from 'react';
import {t} from '../../i18n';
import {Announcer} from '../display/Announcer';
import {IconButton} from './IconButton';

const TICKED_MS = 2_000;

/** Turns into a tick for a moment, since copying shows nothing by itself. */
export function CopyButton({text, label}: {text: string; label: string}): ReactElement {
  const [copied, setCopied] = useState(false);
  useEffect(() => {
    const timer = copied ? setTimeout(() => setCopied(false), TICKED_MS) : undefined;
    return () => clearTimeout(timer);
  }, [copied]);
  const copy = (): void => {
    Clipboard.setString(text);
    setCopied(true);
  };
  return (
    <>
      <IconButton testID="copy" icon={copied ? 'check' : 'content-copy'} label={label} onPress={copy} />
      {copied && <Announcer text={t('door.record.copied')} />}
    </>
  );
}
