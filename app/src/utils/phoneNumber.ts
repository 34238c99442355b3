import {asciiDigits} from '@rvt/rules';
import {findPhoneNumbersInText} from 'libphonenumber-js/min';

export interface PhoneNumber {
  /** As it stands in the contact. */
  written: string;
  /** Only digits and a leading plus. A local number is dialled as typed, with no country guessed. */
  dialled: string;
}

/** Numbers have nearly any length there, so the library finds a local one whatever the phone's own region. */
const LENIENT_REGION = 'DE';
const FEWEST_DIGITS = 5;

/** What the library would join to a number beside it. */
const NO_PART_OF_A_NUMBER = [
  // It reads these as the start of an extension.
  /[,;،]/g,
  // A time, a date, and a range of hours or flats.
  /(?<![\d.])\d\d?[.:][0-5]\d(?!\.?\d)/g,
  /(?<![\d./])\d\d?[./]\d\d?[./](19|20)\d\d(?!\d)/g,
  /(?<![\d)+-] ?)[1-9]\d?-\d\d?(?= )/g,
  // A slash after a whole number, where one after an area code is part of the number.
  /(?<=(?:\d[ .-]?){7})\//g,
  // The space between two numbers of one shape.
  /(?<=^\d{3}[ -]?\d{4}) (?=\d{3}[ -]?\d{4}$)|(?<=\d{7}) (?=\d{7})/g,
];

/** Letter for letter, so that positions hold. */
const withAsciiDigits = (text: string): string => text.replace(/[\u0080-\uffff]/g, asciiDigits).replaceAll('＋', '+');

/** Every number in a contact, which is free text such as "Flat 12-14, ring 555 0142 after 17.30". */
export function phoneNumbersIn(contact: string): PhoneNumber[] {
  const text = NO_PART_OF_A_NUMBER.reduce(
    (rest, pattern) => rest.replace(pattern, found => '|'.repeat(found.length)),
    withAsciiDigits(contact),
  );
  const options = {defaultCountry: LENIENT_REGION, extended: true} as const;
  return findPhoneNumbersInText(text, options)
    .map(({startsAt, endsAt, number}) => {
      const typed = text.slice(startsAt, endsAt).replace(/[^\d+]/g, '');
      const local = typed.slice(0, typed.length - (number.ext?.length ?? 0));
      return {written: contact.slice(startsAt, endsAt), dialled: typed.startsWith('+') ? number.number : local};
    })
    .filter(({dialled}) => dialled.length >= FEWEST_DIGITS);
}
