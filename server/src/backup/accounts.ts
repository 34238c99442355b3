/** How the host puts right what a backup does not know: who the admin is by now, and who has deleted their account. */
import {findAccount, findOrCreateAccount, isEmail} from '../auth/addresses.ts';
import type {Query} from '../database/transactions.ts';
import {OperatorError} from '../operator-error.ts';

interface Account {
  id: string;
  groupId: string | null;
  isAdmin: boolean;
  hasFellows: boolean;
}

async function accountOf(query: Query, email: string): Promise<Account> {
  const [account] = await query<Account>(
    `SELECT id, group_id AS "groupId", private.is_admin(users) AS "isAdmin",
       EXISTS (SELECT FROM users fellow WHERE id <> users.id AND private.is_active_in(id, users.group_id)) AS "hasFellows"
     FROM users WHERE id = $1`,
    [await findAccount(query, email)],
  );
  if (!account) {
    throw new OperatorError(`No account has the address ${email}. Nothing was changed.`);
  }
  return account;
}

/** Users chose these names, and a terminal would obey the control characters in one. */
const printable = (text: string): string => text.replace(/[\p{Cc}\p{Bidi_Control}]/gu, ' ');

export async function describeGroups(query: Query): Promise<string[]> {
  const groups = await query<{name: string; admin: string; email: string; paused: boolean}>(
    `SELECT name, display_name AS admin, email, groups.paused
     FROM groups JOIN users ON users.id = created_by ORDER BY name, email`,
  );
  return groups.map(({name, admin, email, paused}) =>
    printable(`${name}: admin ${admin} <${email}>${paused ? ', yet to confirm the members' : ''}`),
  );
}

/** Someone whom the backup did not know gets an account. Returns whether they did. */
export async function replaceAdmin(query: Query, adminEmail: string, successorEmail: string): Promise<boolean> {
  const admin = await accountOf(query, adminEmail);
  if (!admin.isAdmin) {
    throw new OperatorError(`${adminEmail} is no group's admin. "return-visit-tracker groups" lists them.`);
  }
  if (!isEmail(successorEmail)) {
    throw new OperatorError(`${successorEmail} is not an email address. Nothing was changed.`);
  }
  const {isNew} = await findOrCreateAccount(query, successorEmail);
  const successor = await accountOf(query, successorEmail);
  if (successor.id === admin.id) {
    throw new OperatorError(`${successorEmail} is the admin already.`);
  }
  if (successor.isAdmin) {
    throw new OperatorError(`${successorEmail} is the admin of another group, and must leave it or be replaced first.`);
  }
  await query('SELECT private.replace_admin($1, $2)', [admin.groupId, successor.id]);
  return isNew;
}

export async function deleteAccount(query: Query, email: string): Promise<void> {
  const {id, isAdmin, hasFellows} = await accountOf(query, email);
  if (isAdmin && hasFellows) {
    throw new OperatorError(
      `${email} is a group's admin. Name another first: return-visit-tracker replace-admin ${email} NEW_EMAIL`,
    );
  }
  await query(`SELECT set_config('app.user_id', $1, true)`, [id]);
  await query('SELECT app.delete_account(true)');
}
