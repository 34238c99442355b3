import type {ReactElement} from 'react';
import {t} from '../../i18n';
import {Announcer} from '../display/Announcer';
import {IconButton} from './IconButton';
import {useCopy} from './useCopy';

export function CopyButton({text, label}: {text: string; label: string}): ReactElement {
  const [copied, copy] = useCopy(text);
  return (
    <>
      <IconButton testID="copy" icon={copied ? 'check' : 'content-copy'} label={label} onPress={copy} />
      {copied && <Announcer text={t('door.record.copied')} />}
    </>
  );
}
