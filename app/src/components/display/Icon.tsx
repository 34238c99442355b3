import {MaterialIcons, type MaterialIconsIconName} from '@react-native-vector-icons/material-icons/static';
import type {ReactElement} from 'react';
import {useColors} from '../../theme';
import type {Tone} from './Text';

export type IconName = MaterialIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** For a surface that no tone suits. */
  color?: string;
}

/** Always decoration: a glyph is a private-use letter that a screen reader must not reach. */
export function Icon({name, size = 22, tone = 'accent', color}: Props): ReactElement {
  const colors = useColors();
  return <MaterialIcons name={name} size={size} color={color ?? colors[tone]} aria-hidden />;
}
