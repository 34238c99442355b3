import type {Status} from '@rvt/rules';
import type {ReactElement} from 'react';
import {t} from '../../i18n';
import {Badge} from '../display/Badge';

const TONES = {dormant: 'warning', inactive: 'error', archived: 'accent'} as const;

export const StatusBadge = ({status}: {status: Status}): ReactElement | null =>
  status === 'active' ? null : <Badge text={t(`common.status.${status}`)} tone={TONES[status]} />;
