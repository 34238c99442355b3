import {fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {InterestControl} from '../../src/components/interest/InterestControl';
import {SchemeContext} from '../../src/theme';
import {PALETTES} from '../../src/theme/colors';

function Chooser(props) {
  const [value, setValue] = useState(50);
  return <InterestControl value={value} onChange={setValue} {...props} />;
}

const levels = () => screen.getAllByRole('radio');

test('one tap chooses a level', () => {
  render(<Chooser />);
  fireEvent.press(screen.getByTestId('interest-100'));
  expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName('100%, Very high');
});

test('a tap on the current level changes nothing', () => {
  const onChange = jest.fn();
  render(<InterestControl value={75} onChange={onChange} />);
  levels().forEach(level => fireEvent.press(level));
  expect(onChange.mock.calls).toEqual([[25], [50], [100]]);
});

test('a screen reader hears each level in words, whose it is, and which is chosen', () => {
  render(<Chooser personName="Rosa" />);
  expect(screen.getByLabelText('Interest of Rosa')).toHaveProp('role', 'radiogroup');
  expect(screen.getAllByHintText('Interest of Rosa').map(level => level.props.accessibilityLabel)).toEqual([
    '25%, Low',
    '50%, Medium',
    '75%, High',
    '100%, Very high',
  ]);
  expect(screen.getByTestId('interest-50')).toBeSelected();
});

test('the words are shown only where they are asked for', () => {
  render(<Chooser />);
  expect(screen.queryByText('Very high')).toBeNull();
  screen.rerender(<Chooser withWords />);
  expect(screen.getByText('Very high')).toBeVisible();
});

test('each level is 48 dp tall, and the chosen one has a tick as well as a colour', () => {
  render(<Chooser />);
  levels().forEach(level => expect(level).toHaveStyle({minHeight: 48}));
  expect(levels().map(level => level.findAllByProps({name: 'check'}).length > 0)).toEqual([false, true, false, false]);
});

test('with no onChange it shows the level and has nothing to press', () => {
  render(<InterestControl value={75} />);
  expect(screen.getByText('75%')).toBeVisible();
  expect(screen.getByText('High')).toBeVisible();
  expect(screen.queryByRole('radio')).toBeNull();
});

function contrast(...colors: string[]) {
  const [darker, lighter] = colors
    .map(hex => {
      const [r, g, b] = hex.match(/\w\w/g).map(pair => ((parseInt(pair, 16) / 255 + 0.055) / 1.055) ** 2.4);
      return 0.2126 * r + 0.7152 * g + 0.0722 * b;
    })
    .sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(['light', 'dark'])('in %s, a higher level stands out more from its card and stays readable', scheme => {
  const standsOut = [25, 50, 75, 100].map(value => {
    render(
      <SchemeContext value={scheme}>
        <Chooser value={value} />
      </SchemeContext>,
    );
    const {backgroundColor, borderColor} = StyleSheet.flatten(screen.getByTestId(`interest-${value}`).props.style);
    const {color} = StyleSheet.flatten(screen.getByText(`${value}%`).props.style);
    expect(contrast(color, backgroundColor)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(borderColor, PALETTES[scheme].card)).toBeGreaterThanOrEqual(3);
    return contrast(backgroundColor, PALETTES[scheme].card);
  });
  expect(standsOut).toEqual([...new Set(standsOut)].sort((a, b) => a - b));
});
