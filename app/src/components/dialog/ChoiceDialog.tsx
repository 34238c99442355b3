import type {ReactElement, ReactNode} from 'react';
import {t} from '../../i18n';
import {Choices, type Option} from '../controls/Choices';
import {Dialog} from './Dialog';

interface Props<Value> {
  title: string;
  options: readonly Option<Value>[];
  chosen: Value;
  tiles?: boolean;
  onChoose: (value: Value) => void;
  onClose: () => void;
  /** Stands above the options. */
  children?: ReactNode;
}

/** One tap chooses, and closes it. */
export function ChoiceDialog<Value extends string | null>({
  title,
  onChoose,
  onClose,
  children,
  ...choices
}: Props<Value>): ReactElement {
  return (
    <Dialog title={title} closeTitle={t('common.close')} onClose={onClose}>
      {children}
      <Choices
        {...choices}
        label={title}
        onPress={value => {
          onChoose(value);
          onClose();
        }}
      />
    </Dialog>
  );
}
