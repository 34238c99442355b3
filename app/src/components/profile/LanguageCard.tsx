import type {ReactElement} from 'react';
import {useClient} from '../../context/ClientContext';
import {useDialogs} from '../../context/DialogContext';
import {useLanguage} from '../../context/LanguageContext';
import {usePreference} from '../../hooks/usePreference';
import {t} from '../../i18n';
import {LANGUAGE_NAMES, switchLanguage} from '../../services/language';
import {isLaidOutRightToLeft} from '../../services/platform/direction';
import {Select} from '../controls/Select';
import {Notice} from '../display/Notice';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';

export function LanguageCard(): ReactElement {
  const {language, isRightToLeft} = useLanguage();
  const {tell} = useDialogs();
  const [chosen, remember] = usePreference<string>(useClient().preferences, 'language', 'system');
  const choose = (choice: string): Promise<unknown> =>
    switchLanguage(choice).then(
      () => remember(choice),
      () => tell({title: t('common.didNotWork'), message: t('language.unavailable')}),
    );
  const options = Object.entries({system: t('language.system'), ...LANGUAGE_NAMES}).map(([value, label]) => ({
    value,
    label,
  }));
  return (
    <Card title={t('language.title')} icon="language">
      <Select testID="app-language" label={t('language.title')} options={options} value={chosen} onChange={choose} />
      {language !== 'en' && (
        <Text variant="small" tone="secondary">
          {t('language.unchecked')}
        </Text>
      )}
      {isRightToLeft !== isLaidOutRightToLeft() && <Notice tone="warning" text={t('language.restart')} />}
    </Card>
  );
}
