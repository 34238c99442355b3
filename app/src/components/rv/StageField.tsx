import {PROGRESS_STAGES} from '@rvt/rules';
import type {ReactElement} from 'react';
import {t} from '../../i18n';
import {ChoiceField} from '../form/ChoiceField';

export const StageField = (): ReactElement => (
  <ChoiceField
    name="progressStage"
    label={t('rv.field.progressStage')}
    options={PROGRESS_STAGES.map(value => ({value, label: t(`common.stage.${value}`)}))}
  />
);
