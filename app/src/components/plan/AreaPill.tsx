import {useState, type ReactElement} from 'react';
import {t} from '../../i18n';
import {Pill} from '../controls/Pill';
import {ChoiceDialog} from '../dialog/ChoiceDialog';

interface Props {
  areas: readonly string[];
  /** Null for all of them. */
  chosen: string | null;
  onChoose: (area: string | null) => void;
}

export function AreaPill({areas, chosen, onChoose}: Props): ReactElement {
  const [open, setOpen] = useState(false);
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
        <ChoiceDialog
          title={t('plan.area')}
          options={[{value: null, label: all}, ...areas.map(area => ({value: area, label: area}))]}
          chosen={chosen}
          onChoose={onChoose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
