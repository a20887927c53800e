-- name: GetMeterLink :one
SELECT * FROM meter_links WHERE home_id = $1;

-- name: GetMeterLinkStatus :one
SELECT status FROM meter_links WHERE home_id = $1;

-- name: LockMeterLink :one
SELECT * FROM meter_links
WHERE meter_links.id = $1 AND status <> 'revoked' AND home_id IN (SELECT active_homes.id FROM active_homes)
FOR UPDATE;

-- name: SaveMeterLink :exec
INSERT INTO meter_links (
    id, home_id, meter_ref, status, error_code, requested_at, consent_state, authorization_id, includes_export,
    offpeak_windows, has_daily_totals_only, latest_date, last_sync_at, next_sync_at, failure_count,
    history_from, history_to, has_history_totals, next_history_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19)
ON CONFLICT (home_id) DO UPDATE
SET id = $1, meter_ref = $3, status = $4, error_code = $5, requested_at = $6, consent_state = $7, authorization_id = $8,
    includes_export = $9, offpeak_windows = $10, has_daily_totals_only = $11, latest_date = $12, last_sync_at = $13,
    next_sync_at = $14, failure_count = $15, history_from = $16, history_to = $17, has_history_totals = $18,
    next_history_at = $19;

-- name: ConsumeConsentState :one
UPDATE meter_links SET consent_state = NULL WHERE consent_state = @state::text RETURNING *;

-- name: RevokeMeterLink :exec
UPDATE meter_links
SET status = 'revoked', consent_state = NULL, next_sync_at = NULL, next_history_at = NULL
WHERE home_id = $1;

-- name: DeleteMeterLink :exec
DELETE FROM meter_links WHERE home_id = $1;

-- name: ListDueMeterSyncs :many
SELECT meter_links.id FROM meter_links
JOIN active_homes ON active_homes.id = meter_links.home_id
WHERE next_sync_at <= @now::timestamptz
ORDER BY last_sync_at IS NOT NULL, next_sync_at
LIMIT @max_count::integer;

-- name: ClaimMeterSync :one
UPDATE meter_links SET next_sync_at = @lease_end::timestamptz
WHERE meter_links.id = @id AND next_sync_at <= @now::timestamptz AND home_id IN (SELECT active_homes.id FROM active_homes)
RETURNING *;

-- name: ListDueMeterHistories :many
SELECT meter_links.id FROM meter_links
JOIN active_homes ON active_homes.id = meter_links.home_id
WHERE next_history_at <= @now::timestamptz AND status = 'active'
ORDER BY has_history_totals, next_history_at
LIMIT @max_count::integer;

-- name: ClaimMeterHistory :one
UPDATE meter_links SET next_history_at = @lease_end::timestamptz
WHERE meter_links.id = @id AND next_history_at <= @now::timestamptz AND home_id IN (SELECT active_homes.id FROM active_homes)
RETURNING *;
