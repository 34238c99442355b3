import {useEffect, useEffectEvent} from 'react';
import {takeBackButton} from '../services/platform/backButton';

/** The phone's or the browser's Back button, for a dialog or a step that is no screen of its own. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const goBack = useEffectEvent(() => onBack?.());
  const isTaken = onBack !== undefined;
  useEffect(() => (isTaken ? takeBackButton(goBack) : undefined), [isTaken]);
}
