-- name: ListAlerts :many
SELECT * FROM alerts WHERE home_id = $1 ORDER BY raised_at DESC, expiry_date DESC, kind LIMIT sqlc.arg(max_count)::bigint;

-- name: ListUnexpiredAlerts :many
SELECT * FROM alerts WHERE home_id = $1 AND expiry_date > @today ORDER BY raised_at DESC, expiry_date DESC, kind;

-- name: UpsertBreachedAlert :one
-- An alert that is breached again is raised anew: it is unread and comes first in the list.
INSERT INTO alerts (home_id, kind, period_key, value_kwh, value_eur, limit_value, expiry_date, is_pushed, raised_at, is_breached)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, true)
ON CONFLICT (home_id, kind, period_key) DO UPDATE
SET value_kwh = $4, value_eur = $5, limit_value = $6, is_pushed = alerts.is_pushed OR $8, is_breached = true,
    raised_at = CASE WHEN alerts.is_breached THEN alerts.raised_at ELSE $9 END,
    read_at = CASE WHEN alerts.is_breached THEN alerts.read_at END
RETURNING id;

-- name: ClearAlertBreaches :exec
UPDATE alerts SET is_breached = false WHERE home_id = $1 AND id = ANY(@ids::uuid[]);

-- name: MarkAlertRead :execrows
UPDATE alerts SET read_at = coalesce(read_at, @now::timestamptz) WHERE home_id = @home_id AND id = @id;

-- name: MarkAllAlertsRead :exec
UPDATE alerts SET read_at = @now::timestamptz WHERE home_id = @home_id AND read_at IS NULL;
