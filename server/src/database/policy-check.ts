import {OperatorError} from '../operator-error.ts';
import type {Query} from './transactions.ts';

/** The settings that let a role pass the policies without a word. It does not judge what a policy says. */
const FAULTS = `
  WITH ours AS (
    SELECT c.*, has_any_column_privilege('rv_member', c.oid, 'SELECT, INSERT, UPDATE')
             OR has_table_privilege('rv_member', c.oid, 'DELETE') AS granted
    FROM pg_class c JOIN pg_namespace n ON n.oid = c.relnamespace
    WHERE n.nspname IN ('public', 'app', 'private') AND c.relkind IN ('r', 'p', 'v', 'm')
      AND NOT EXISTS (SELECT FROM pg_depend WHERE classid = 'pg_class'::regclass AND objid = c.oid AND deptype = 'e')
  )
  SELECT 'the role rv_member is a superuser or has BYPASSRLS' AS fault
  FROM pg_roles WHERE rolname = 'rv_member' AND (rolsuper OR rolbypassrls)
  UNION ALL
  SELECT format('the role rv_member owns %s, or inherits from its owner', oid::regclass)
  FROM ours WHERE pg_has_role('rv_member', relowner, 'USAGE')
  UNION ALL
  SELECT format('row-level security is off on %s', oid::regclass)
  FROM ours WHERE relkind IN ('r', 'p') AND granted AND NOT relrowsecurity
  UNION ALL
  SELECT format('rv_member may truncate %s', oid::regclass)
  FROM ours WHERE relkind IN ('r', 'p') AND has_table_privilege('rv_member', oid, 'TRUNCATE')
  UNION ALL
  SELECT format('the view %s reads with its owner''s rights', oid::regclass)
  FROM ours WHERE relkind IN ('v', 'm') AND granted AND NOT EXISTS (
    SELECT FROM pg_options_to_table(reloptions) WHERE option_name = 'security_invoker' AND option_value::boolean)
  UNION ALL
  SELECT format('the policy %I opens %s to everyone', polname, ours.oid::regclass)
  FROM ours JOIN pg_policy ON polrelid = ours.oid
  WHERE polpermissive AND 'true' IN (pg_get_expr(polqual, polrelid), pg_get_expr(polwithcheck, polrelid))
    AND (0 = ANY (polroles) OR EXISTS (SELECT FROM unnest(polroles) role WHERE pg_has_role('rv_member', role, 'USAGE')))
  UNION ALL
  SELECT format('the function %s runs with its owner''s rights and pins no search path', oid::regproc)
  FROM pg_proc WHERE pronamespace = 'app'::regnamespace AND prosecdef
    AND NOT EXISTS (SELECT FROM unnest(proconfig) setting WHERE starts_with(setting, 'search_path='))
  UNION ALL
  SELECT format('%I cannot take the role rv_member; run GRANT rv_member TO %1$I', current_user)
  WHERE NOT pg_has_role('rv_member', CASE WHEN current_setting('server_version_num')::int < 160000 THEN 'MEMBER' ELSE 'SET' END)`;

export async function assertPoliciesBind(query: Query): Promise<void> {
  const [first] = await query<{fault: string}>(FAULTS);
  if (first) {
    throw new OperatorError(`The privacy policies would not bind on this database: ${first.fault}.`);
  }
}
