import sortBy from 'lodash/sortBy';
import {INBOX_SECTIONS, type InboxItem} from './item';

export type InboxLine = InboxItem | {kind: 'heading'; key: InboxItem['section']};

/** An introduction can wait for weeks, and must not bury a question. */
const awaitsIntroduction = (item: InboxItem): boolean =>
  item.kind === 'transfer' && item.transfers[0].state === 'accepted';

/** What raised the badge is `fresh`. It leads the news, or it would lie below two weeks of read cards. */
export function underHeadings(items: readonly InboxItem[], fresh: ReadonlySet<string>): InboxLine[] {
  const sectionOf = ({section, key}: InboxItem) => (section === 'underWay' && fresh.has(key) ? 'news' : section);
  return INBOX_SECTIONS.flatMap(key => {
    const section = sortBy(
      items.filter(item => sectionOf(item) === key),
      item => (key === 'news' ? !fresh.has(item.key) : awaitsIntroduction(item)),
    );
    return section.length > 0 ? [{kind: 'heading', key}, ...section] : [];
  });
}
