const FIRST_NUMBER = /\(?\+?\d[\d\s().\u2010-\u2015/-]{3,}\d/;

/** The link that dials the first number in a contact, or null where it holds none. */
export function dialLink(contact: string): string | null {
  // "+44 (0)20" shows a zero that is dialled only without the country code.
  const number = FIRST_NUMBER.exec(
    contact
      .normalize('NFKC')
      .replace(/(\+\d+\s*)\(0\)/, '$1')
      .split(' / ')[0] ?? '',
  );
  return number ? `tel:${number[0].replace(/[^\d+]/g, '')}` : null;
}
