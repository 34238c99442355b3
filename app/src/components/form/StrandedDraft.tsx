import {useRoute} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useDialogs} from '../../context/DialogContext';
import {useSession} from '../../context/SessionContext';
import {t} from '../../i18n';
import {textIn} from '../../utils/drafts';
import {Button} from '../controls/Button';
import {CopyButton} from '../controls/CopyButton';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';
import {Cluster} from '../layout/Cluster';
import {discardQuestion} from './discardQuestion';

/** What was typed into a form that can no longer be shown. It comes back at each start until it is discarded. */
export function StrandedDraft(): ReactElement | null {
  const {drafts} = useSession();
  const {confirm} = useDialogs();
  const route = useRoute();
  const [draft, setDraft] = useState(() => drafts.at(route));
  if (!draft) {
    return null;
  }
  const text = [draft.alias, textIn(draft)].filter(Boolean).join('\n');
  const discard = async (): Promise<void> => {
    if (await confirm(discardQuestion())) {
      drafts.drop(draft);
      setDraft(undefined);
    }
  };
  return (
    <Card testID="stranded-draft" icon="edit" title={t('wayIn.draft')}>
      <Text selectable>{text}</Text>
      <Cluster>
        <Button kind="outline" grow title={t('common.form.discard')} onPress={discard} />
        <CopyButton label={t('notSaved.copy')} text={text} />
      </Cluster>
    </Card>
  );
}
