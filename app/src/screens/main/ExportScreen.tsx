import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {EmptyState} from '../../components/display/EmptyState';
import {Notice} from '../../components/display/Notice';
import {Text} from '../../components/display/Text';
import {Card} from '../../components/layout/Card';
import {Screen} from '../../components/layout/Screen';
import {OncePulled} from '../../components/sync/OncePulled';
import {useDialogs} from '../../context/DialogContext';
import {useSession, useSnapshot} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {exportFile} from '../../services/export/exportFile';
import {shareFile} from '../../services/files/shareFile';
import {ownedIn} from '../../utils/owned';

function Format({kind}: {kind: 'json' | 'csv'}): ReactElement {
  const {store} = useSession();
  const today = useToday();
  const work = useMutation({
    mutationFn: async () => shareFile(await exportFile(kind, store.getState(), new Date().toISOString(), today)),
    onError: useDialogs().showFailure,
  });
  return (
    <Card>
      <Text tone="secondary">{t(`files.export.${kind}Note`)}</Text>
      <Button
        testID={`export-${kind}`}
        kind={kind === 'json' ? 'primary' : 'outline'}
        icon={kind === 'json' ? 'save-alt' : 'table-chart'}
        title={t(`files.export.${kind}`)}
        busy={work.isPending}
        onPress={work.mutate}
      />
    </Card>
  );
}

export function ExportScreen(): ReactElement {
  const count = useSnapshot(snapshot => ownedIn(snapshot).length);
  const seesOthers = useSnapshot(({records}) => records.size) > count;
  return (
    <Screen title={t('files.export.title')}>
      <OncePulled>
        {count === 0 ? (
          <EmptyState icon="file-upload" title={t('files.export.empty')} message={t('files.export.emptyMessage')} />
        ) : (
          <>
            <Card>
              <Text>{t('files.export.holds', {count})}</Text>
              {seesOthers && <Text tone="secondary">{t('files.export.borrowed')}</Text>}
              <Notice tone="warning" text={t('files.export.private')} />
            </Card>
            <Format kind="json" />
            <Format kind="csv" />
          </>
        )}
      </OncePulled>
    </Screen>
  );
}
