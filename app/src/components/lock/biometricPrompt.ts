import {t} from '../../i18n';
import type {BiometricPrompt} from '../../types/lock';

export const biometricPrompt = (): BiometricPrompt => ({title: t('safety.lock.prompt'), cancel: t('common.cancel')});
