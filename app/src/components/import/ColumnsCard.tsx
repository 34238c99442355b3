import truncate from 'lodash/truncate';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../i18n';
import type {SheetLayout} from '../../services/import/preview';
import {COLUMNS, SHARED} from '../../services/import/sheet/headings';
import type {SheetChoices} from '../../services/import/sheet/table';
import type {Column} from '../../services/sheetFormat/columns';
import {Button} from '../controls/Button';
import {Choices} from '../controls/Choices';
import {Select} from '../controls/Select';
import {Notice} from '../display/Notice';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';

interface Props {
  layout: SheetLayout;
  choices: SheetChoices;
  onChange: (choices: SheetChoices) => void;
}

const mayHideNameOrAddress = (columns: SheetLayout['columns']): boolean =>
  columns.some(({holds}) => !holds) &&
  ['alias', 'locationText'].some(needed => !columns.some(({holds}) => holds === needed));

/** What each column holds. It stays folded while the headings speak for themselves. */
export function ColumnsCard({layout, choices, onChange}: Props): ReactElement {
  const {columns, names, sheet, recognised} = layout;
  const [open, setOpen] = useState(() => mayHideNameOrAddress(columns));
  const options = [
    {value: '' as const, label: t('files.import.toNotes')},
    ...COLUMNS.map(value => ({value, label: t(`sheet.heading.${value}`)})),
  ];

  function match(index: number, holds: Column | null): void {
    const displaced = columns.filter(column => holds && column.holds === holds && !(holds in SHARED));
    const freed = Object.fromEntries(displaced.map(column => [column.index, null]));
    onChange({...choices, columns: {...choices.columns, ...freed, [index]: holds}});
  }

  return (
    <Card icon="view-column" title={t('files.import.columns')}>
      {names.length > 1 && (
        <>
          <Notice text={t('files.import.sheetNote', {name: names[sheet]!})} />
          <Choices
            label={t('files.import.sheet')}
            options={names.map((label, value) => ({value, label}))}
            chosen={sheet}
            onPress={chosen => onChange({sheet: chosen})}
          />
        </>
      )}
      {!recognised && (
        <>
          <Notice tone="warning" text={t('files.import.noHeadings')} />
          <Choices
            label={t('files.import.columns')}
            options={[{value: 'headings', label: t('files.import.hasHeadings')}]}
            chosen={choices.hasHeadings ? ['headings'] : []}
            onPress={() => onChange({...choices, hasHeadings: !choices.hasHeadings})}
          />
        </>
      )}
      {open || !recognised ? (
        columns.map(({index, heading, holds, example}) => (
          <View key={index} style={styles.column}>
            <Text variant="strong">{heading}</Text>
            <Text variant="small" tone="secondary">
              {t('files.import.example', {text: truncate(example, {length: 60})})}
            </Text>
            <Select
              label={heading}
              options={options}
              value={holds ?? ''}
              onChange={value => match(index, value || null)}
            />
          </View>
        ))
      ) : (
        <Button kind="outline" icon="edit" title={t('files.import.changeColumns')} onPress={() => setOpen(true)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  column: {gap: 4},
});
