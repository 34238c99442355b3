import type {ComponentType, ReactElement} from 'react';
import {useLanguage} from '../context/LanguageContext';

/** A screen that stays open while the language is changed. It keeps its state, and is drawn again. */
export function worded<Props extends object>(Screen: ComponentType<Props>): ComponentType<Props> {
  return function Worded(props: Props): ReactElement {
    useLanguage();
    return <Screen {...props} />;
  };
}
