import {MaterialIcons, type MaterialIconsIconName} from '@react-native-vector-icons/material-icons/static';
import type {ReactElement} from 'react';
import {isLaidOutRightToLeft} from '../../services/platform/direction';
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

/** These point the way that the text runs. */
const DIRECTED = /^(chevron-|arrow-(back|forward)|(send|undo|reply|logout|login|sort|notes|list|open-in-new)$)/;
const MIRRORED = {transform: [{scaleX: -1}]};

/** Always decoration: a glyph is a private-use letter that a screen reader must not reach. */
export function Icon({name, size = 22, tone = 'accent', color}: Props): ReactElement {
  const colors = useColors();
  const style = isLaidOutRightToLeft() && DIRECTED.test(name) ? MIRRORED : undefined;
  return <MaterialIcons name={name} size={size} color={color ?? colors[tone]} style={style} aria-hidden />;
}
