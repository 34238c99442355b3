import type {Member} from '@rvt/rules';
import type {ReactElement} from 'react';
import {Text} from '../display/Text';
import {Cluster} from '../layout/Cluster';
import {MemberActionButton} from './MemberActionButton';

/** Anyone can choose any name, so the admin is shown the email address too. */
export function JoinRequest({member}: {member: Member}): ReactElement {
  return (
    <>
      <Text tone="secondary">{member.email}</Text>
      <Cluster>
        <MemberActionButton member={member} action="approve" />
        <MemberActionButton member={member} action="decline" />
      </Cluster>
    </>
  );
}
