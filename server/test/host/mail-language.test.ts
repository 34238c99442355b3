import {MAIL_WORDS} from '../../src/auth/mail-words.ts';
import {mailLanguage} from '../../src/auth/mail.ts';

test.each(Object.keys(MAIL_WORDS))('the email is in %s for any regional code, by weight', tag => {
  const regional = `${tag.replace(/-.*/, '')}-XX`;
  expect(mailLanguage(`tlh, en;q=0.1, ${regional};q=0.8`)).toBe(tag);
  expect(mailLanguage(`${regional};q=0`)).toBe('en');
});

test.each([undefined, '', '*', 'constructor', ';;q=,'])('Accept-Language: %s gets English', header => {
  expect(mailLanguage(header)).toBe('en');
});
