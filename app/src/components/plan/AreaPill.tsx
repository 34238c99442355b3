import {useState, type ReactElement} from 'react';
import {t} from '../../i18n';
import {Button} from '../controls/Button';
import {Choices} from '../controls/Choices';
import {Pill} from '../controls/Pill';
import {Dialog} from '../dialog/Dialog';

interface Props {
  areas: readonly string[];
  /** Null for all of them. */
  chosen: string | null;
  onChoose: (area: string | null) => void;
}

export function AreaPill({areas, chosen, onChoose}: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const all = t('plan.allAreas');
  return (
    <>
      <Pill
        testID="plan-area"
        icon="place"
        title={chosen ?? all}
        label={t('plan.areaIs', {area: chosen ?? all})}
        filled={chosen !== null}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={t('plan.area')} onClose={close}>
          <Choices
            label={t('plan.area')}
            options={[{value: null, label: all}, ...areas.map(area => ({value: area, label: area}))]}
            chosen={chosen}
            onPress={area => {
              onChoose(area);
              close();
            }}
          />
          <Button kind="outline" title={t('common.close')} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
