import type {Question} from '../../context/DialogContext';
import {t} from '../../i18n';

export const discardQuestion = (): Question & {action: string} => ({
  title: t('common.form.discardTitle'),
  message: t('common.form.discardMessage'),
  action: t('common.form.discard'),
  destructive: true,
});
