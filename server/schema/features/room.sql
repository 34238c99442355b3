-- What counts against an account's limit: the long texts that it wrote, and a fixed sum for the rest of each row.
-- A record counts for its author and not for its RV's owner, so nobody can use up another's room.
CREATE FUNCTION private.stored_bytes(account uuid) RETURNS float8
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (
    SELECT coalesce(sum(bytes), 0) FROM (
      SELECT 1000 + octet_length(notes) + octet_length(location_text) + pg_column_size(best_times)
        + coalesce(octet_length(crossed::text), 0)
      FROM return_visits WHERE owner_id = account
      UNION ALL
      SELECT 500 + coalesce(octet_length(notes), 0) + coalesce(octet_length(topic), 0)
        + coalesce(octet_length(crossed::text), 0)
      FROM visits WHERE publisher_id = account
      UNION ALL
      -- An owner put these back after a restore, in another's name.
      SELECT 500 + coalesce(octet_length(v.notes), 0) + coalesce(octet_length(topic), 0)
      FROM visits v JOIN return_visits rv ON rv.id = rv_id
      WHERE claimant_id IS NOT NULL AND publisher_id IS NULL AND owner_id = account
      UNION ALL
      SELECT 500 + octet_length(text) + coalesce(octet_length(crossed::text), 0)
      FROM intervention_notes WHERE overseer_id = account
      UNION ALL
      SELECT 500 + coalesce(octet_length(t.reason), 0) + coalesce(octet_length(s.reason), 0)
      FROM transfers t LEFT JOIN suggestion_reasons s ON transfer_id = id
      WHERE suggested_by = account OR (suggested_by IS NULL AND from_id = account)
      UNION ALL
      SELECT 500 + coalesce(octet_length(message), 0) FROM partner_requests WHERE from_id = account
      UNION ALL
      SELECT 150 * count(*) FROM change_receipts WHERE user_id = account
    ) stored (bytes)
  );
END $$;
