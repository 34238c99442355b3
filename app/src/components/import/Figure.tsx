import type {ReactElement} from 'react';
import {Row} from '../layout/Row';

export function Figure({label, count, testID}: {label: string; count: number; testID?: string}): ReactElement {
  return <Row testID={testID} label={label} value={String(count)} />;
}
