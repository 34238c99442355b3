import type {Query} from '../../src/database/transactions.ts';

const rightsIn = (acl: string) => `ARRAY(
  SELECT format('%s %s', CASE grantee WHEN 0 THEN 'PUBLIC' ELSE grantee::regrole::text END, privilege_type)
  FROM aclexplode(${acl}) WHERE grantee <> grantor ORDER BY 1)`;

// A dump rewrites (a AND b) AND c as a AND b AND c, which the pretty forms hide.
const CATALOGUE = `
  WITH schemas AS (SELECT * FROM pg_namespace WHERE nspname !~ '^(pg_|information_schema$)'),
  relations AS (SELECT * FROM pg_class WHERE relnamespace IN (SELECT oid FROM schemas))
  SELECT ROW('schema', nspname, ${rightsIn('nspacl')})::text AS line FROM schemas
  UNION ALL SELECT ROW('relation', oid::regclass, relkind, relrowsecurity, reloptions, ${rightsIn('relacl')},
    pg_get_viewdef(oid), pg_get_indexdef(oid))::text FROM relations
  UNION ALL SELECT ROW('column', attrelid::regclass, rank() OVER (PARTITION BY attrelid ORDER BY attnum), attname,
    format_type(atttypid, atttypmod), attnotnull, attidentity,
    attcollation::regcollation, pg_get_expr(adbin, adrelid), ${rightsIn('attacl')})::text
  FROM pg_attribute LEFT JOIN pg_attrdef ON (adrelid, adnum) = (attrelid, attnum)
  WHERE attrelid IN (SELECT oid FROM relations) AND attnum > 0 AND NOT attisdropped
  UNION ALL SELECT ROW('type', oid::regtype, format_type(typbasetype, typtypmod), typdefault,
    ARRAY(SELECT enumlabel FROM pg_enum WHERE enumtypid = pg_type.oid ORDER BY enumsortorder))::text
  FROM pg_type WHERE typnamespace IN (SELECT oid FROM schemas)
  UNION ALL SELECT ROW('constraint', conrelid::regclass, conname, pg_get_constraintdef(oid, true))::text
  FROM pg_constraint WHERE connamespace IN (SELECT oid FROM schemas)
  UNION ALL SELECT ROW('function', pg_get_functiondef(oid), ${rightsIn(`coalesce(proacl, acldefault('f', proowner))`)})::text
  FROM pg_proc WHERE pronamespace IN (SELECT oid FROM schemas)
  UNION ALL SELECT ROW('trigger', pg_get_triggerdef(oid), tgenabled)::text FROM pg_trigger WHERE NOT tgisinternal
  UNION ALL SELECT ROW('policy', policy)::text FROM pg_policies policy
  UNION ALL SELECT ROW('ledger', id, name)::text FROM migrations.applied
  UNION ALL SELECT ROW('logic', version, checksum)::text FROM migrations.logic`;

/** Every definition and grant in the database, one to a line. */
export const catalogueOf = async (query: Query): Promise<string[]> =>
  (await query<{line: string}>(CATALOGUE)).map(({line}) => line).sort();
