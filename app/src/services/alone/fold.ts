import type {User} from '@rvt/rules';
import type {Store} from '../store/store';

/** Someone who started without an account. */
export const isAlone = ({email}: User): boolean => email === '';

/** With no server the phone accepts its own changes, so the queue stays short however long it is used. */
export async function foldQueue({replica, outbox, publish}: Store): Promise<void> {
  const {ready} = outbox.queue();
  if (ready.length > 0) {
    ready.forEach(({rvId, change}) => replica.fold(rvId, change, change.updatedAt));
    await replica.save();
    await outbox.remove(ready);
    publish(new Set(ready.map(({rvId}) => rvId)));
  }
}
