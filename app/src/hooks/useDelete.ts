import {useDialogs} from '../context/DialogContext';
import {useSession} from '../context/SessionContext';
import {useUndo} from '../context/UndoContext';
import {topicGivenBack} from '../utils/usedTopic';

type Deletable = 'returnVisit' | 'visit' | 'interventionNote';

/** Deletes at once on this phone, and offers Undo. The server never gives a record back, so it is told afterwards. */
export function useDelete(): (entity: Deletable, id: string, message: string, before?: object) => Promise<void> {
  const {store} = useSession();
  const {showFailure} = useDialogs();
  const {offer} = useUndo();
  return async (entity, id, message, before) => {
    try {
      const {takeBack, release} = await store.writeUnsent(
        {op: 'delete', entity, id, fields: {}, before},
        ...topicGivenBack(store.getState(), id),
      );
      offer({message, undo: () => void takeBack().catch(showFailure), onLapse: release});
    } catch (error) {
      showFailure(error);
    }
  };
}
