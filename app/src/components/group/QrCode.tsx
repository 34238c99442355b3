import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {encode} from 'uqr';

/** Fits a card at 320 dp. */
const LARGEST = 264;

/** Each stretch of dark modules in a row, as its start and its length. */
const runsIn = (row: boolean[]): [number, number][] =>
  [...row.map(Number).join('').matchAll(/1+/g)].map(run => [run.index, run[0].length]);

/** Black on white and left to right in any theme or language, as cameras expect. */
export function QrCode({text, label}: {text: string; label: string}): ReactElement {
  const {data, size} = useMemo(() => encode(text, {ecc: 'M', border: 4}), [text]);
  const unit = Math.floor(LARGEST / size);
  return (
    <View
      testID="qr-code"
      role="img"
      accessible
      aria-label={label}
      style={[styles.paper, {width: size * unit, height: size * unit}]}>
      {data.flatMap((row, y) =>
        runsIn(row).map(([x, length]) => (
          <View
            key={`${x} ${y}`}
            style={[styles.ink, {top: y * unit, left: x * unit, width: length * unit, height: unit}]}
          />
        )),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {alignSelf: 'center', direction: 'ltr', backgroundColor: '#ffffff'},
  ink: {position: 'absolute', backgroundColor: '#000000'},
});
