import type {ReactElement} from 'react';
import {LockGate} from '../components/lock/LockGate';
import {UndoProvider} from '../components/undo/UndoProvider';
import {InboxProvider} from '../context/InboxContext';
import {SessionProvider} from '../context/SessionContext';
import type {Session} from '../types/services';
import {Container} from './Container';
import {SignedInStack} from './SignedInStack';

export function SignedIn({session}: {session: Session}): ReactElement {
  return (
    <SessionProvider session={session}>
      <LockGate>
        <Container>
          <InboxProvider>
            <UndoProvider>
              <SignedInStack />
            </UndoProvider>
          </InboxProvider>
        </Container>
      </LockGate>
    </SessionProvider>
  );
}
