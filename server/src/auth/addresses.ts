import {domainToUnicode} from 'node:url';
import {check, emailAddress, tidyEmail} from '@rvt/rules';
import type {Query} from '../database/transactions.ts';

export const isEmail = (typed: string): boolean => check(emailAddress, typed.trim()).problems.length === 0;

/** The one spelling of an address. A browser's email field hands over a domain such as bücher.example as punycode. */
export const addressFrom = (typed: string): string =>
  tidyEmail(typed).replace(/(?<=@).*xn--.*/, domain => domainToUnicode(domain) || domain);

/** Where mail to an address may end up, for the limits alone: tags, dots and a provider's aliases are left out. */
export function mailboxOf(email: string): string {
  const [local = '', domain = ''] = email.replace(/.*@([^.]+)\.(fastmail\.\w+)$/, '$1@$2').split('@');
  return `${local.replace(/\+.*|\./g, '')}@${domain.replace(/^googlemail\.com$/, 'gmail.com')}`;
}

/**
 * 1.0.0 kept an address as it was typed, so one person may have several accounts. One with records or a group comes
 * before an empty one, and then the spelling that was typed decides, so that none with anything in it is out of reach.
 */
export async function findAccount(query: Query, typed: string): Promise<string | undefined> {
  const address = addressFrom(typed);
  const candidates = await query<{id: string; email: string}>(
    `SELECT id, email FROM users WHERE email = $1 OR email ~ '[^ -~]|xn--'
     ORDER BY group_id IS NOT NULL OR EXISTS (SELECT FROM return_visits WHERE owner_id = users.id) DESC,
       email = $2 DESC, email = $1 DESC, created_at`,
    [address, typed.trim().toLowerCase()],
  );
  return candidates.find(({email}) => addressFrom(email) === address)?.id;
}

export async function findOrCreateAccount(query: Query, typed: string): Promise<{id: string; isNew: boolean}> {
  const known = await findAccount(query, typed);
  if (known) {
    return {id: known, isNew: false};
  }
  const created = await query('INSERT INTO users (email) VALUES ($1) ON CONFLICT DO NOTHING RETURNING id', [
    addressFrom(typed),
  ]);
  return {id: (await findAccount(query, typed))!, isNew: created.length > 0};
}
