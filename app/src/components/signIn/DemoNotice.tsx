import {DEMO_SIGN_IN} from '@rvt/rules';
import type {ReactElement} from 'react';
import {useClient, useObservable} from '../../context/ClientContext';
import {t} from '../../i18n';
import {Notice} from '../display/Notice';

export function DemoNotice(): ReactElement | null {
  const email = useObservable(useClient().config)?.demoEmail;
  return email ? <Notice text={t('account.signIn.demo', {email, code: DEMO_SIGN_IN.code})} /> : null;
}
