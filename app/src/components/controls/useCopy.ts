import Clipboard from '@react-native-clipboard/clipboard';
import {useEffect, useState} from 'react';

const TICKED_MS = 2_000;

/** Says for a moment that the text was copied, since copying shows nothing by itself. */
export function useCopy(text: string): [copied: boolean, copy: () => void] {
  const [copied, setCopied] = useState(false);
  useEffect(() => {
    const timer = copied ? setTimeout(() => setCopied(false), TICKED_MS) : undefined;
    return () => clearTimeout(timer);
  }, [copied]);
  const copy = (): void => {
    Clipboard.setString(text);
    setCopied(true);
  };
  return [copied, copy];
}
