/** Stands in for the icon library, whose native font loading would draw all of react-native-web into the first file. */
import glyphs from '@react-native-vector-icons/material-icons/glyphmaps/MaterialIcons.json';
import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';

interface Props extends TextProps {
  name: keyof typeof glyphs;
  size: number;
  color: string;
}

export function MaterialIcons({name, size, color, style, ...text}: Props): ReactElement {
  return (
    <Text {...text} style={[styles.icon, {fontSize: size, color}, style]}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: {fontFamily: 'MaterialIcons-Regular', fontWeight: 'normal', fontStyle: 'normal', userSelect: 'none'},
});
