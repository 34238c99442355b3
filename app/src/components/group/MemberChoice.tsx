import type {ReactElement} from 'react';
import {useAccount} from '../../context/SessionContext';
import {t} from '../../i18n';
import {namesakesOf, otherMembers} from '../../utils/people';
import {Choices, type Option} from '../controls/Choices';
import {Select} from '../controls/Select';
import {Text} from '../display/Text';

/** More names than this would push the rest of a form off the screen. */
const MOST_IN_VIEW = 6;

interface Props {
  label: string;
  options: readonly Option<string>[];
  /** Empty until someone is chosen. */
  value: string;
  onChange: (userId: string) => void;
}

export function MemberChoice({label, options, value, onChange}: Props): ReactElement {
  const account = useAccount();
  const numbered = otherMembers(account).some(member => namesakesOf(account, member).length > 1);
  const control =
    options.length <= MOST_IN_VIEW ? (
      <Choices label={label} options={options} chosen={value} onPress={onChange} />
    ) : (
      <Select
        label={label}
        options={[{value: '', label: t('group.chooseMember')}, ...options]}
        value={value}
        onChange={onChange}
      />
    );
  return (
    <>
      {control}
      {numbered && (
        <Text variant="small" tone="secondary">
          {t('group.namesake.hint')}
        </Text>
      )}
    </>
  );
}
