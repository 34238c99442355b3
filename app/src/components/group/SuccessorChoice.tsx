import type {ReactElement} from 'react';
import {useAccount} from '../../context/SessionContext';
import {t} from '../../i18n';
import {memberName, otherMembers} from '../../utils/people';
import {Text} from '../display/Text';
import {MemberChoice} from './MemberChoice';

interface Props {
  value: string | null;
  onChange: (userId: string | null) => void;
}

/** Asks an admin who is going to name the next one. */
export function SuccessorChoice({value, onChange}: Props): ReactElement {
  const account = useAccount();
  const options = otherMembers(account).map(member => ({value: member.id, label: memberName(account, member)}));
  return (
    <>
      <Text variant="strong">{t('group.successor.label')}</Text>
      <Text variant="small" tone="secondary">
        {t('group.successor.hint')}
      </Text>
      <MemberChoice
        label={t('group.successor.label')}
        options={options}
        value={value ?? ''}
        onChange={id => onChange(id || null)}
      />
    </>
  );
}
