import {useState, type ReactElement} from 'react';
import {t} from '../../i18n';
import {Button} from './Button';

const AT_FIRST = 10;
const EACH_TIME = 50;

/** A list inside a card, of which only the start is drawn until the user asks. */
export function ShowMore<Item>({
  items,
  atFirst = AT_FIRST,
  children,
}: {
  items: readonly Item[];
  atFirst?: number;
  children: (item: Item) => ReactElement;
}): ReactElement {
  const [shown, setShown] = useState(atFirst);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button
          kind="plain"
          title={t('common.showMore', {count: items.length - shown})}
          onPress={() => setShown(shown + EACH_TIME)}
        />
      )}
    </>
  );
}
