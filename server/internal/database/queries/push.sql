-- name: UpsertPushToken :exec
INSERT INTO push_tokens (session_id, token, platform) VALUES ($1, $2, $3)
ON CONFLICT (session_id) DO UPDATE SET token = $2, platform = $3;

-- name: DeletePushTokenOfOtherSessions :exec
DELETE FROM push_tokens WHERE token = $1 AND session_id <> $2;

-- name: DeletePushToken :exec
DELETE FROM push_tokens WHERE token = $1 AND session_id = $2;

-- name: CreatePushDeliveries :exec
-- The lock skips a token that a concurrent sign-out deletes, which would otherwise fail the foreign key.
INSERT INTO push_deliveries (home_id, alert_id, session_id, next_attempt_at, expires_at)
SELECT homes.id, @alert_id, push_tokens.session_id, @now, @expires_at
FROM push_tokens
JOIN sessions ON sessions.id = push_tokens.session_id
JOIN homes ON homes.user_id = sessions.user_id
WHERE homes.id = @home_id AND sessions.expires_at > @now
ORDER BY push_tokens.session_id
FOR KEY SHARE OF push_tokens;

-- name: ListDuePushDeliveryIDs :many
-- The delivery of an alert that is no longer breached waits until it is breached again or expires.
SELECT push_deliveries.id FROM push_deliveries
JOIN alerts ON alerts.id = alert_id
WHERE next_attempt_at <= @now AND (is_breached OR expires_at <= @now)
ORDER BY next_attempt_at
LIMIT 1000;

-- name: ClaimPushDelivery :execrows
UPDATE push_deliveries SET attempt_count = attempt_count + 1, next_attempt_at = @lease_end
WHERE id = @id AND next_attempt_at <= @now;

-- name: GetPushDelivery :one
SELECT sqlc.embed(alerts), sqlc.embed(push_tokens), attempt_count, expires_at, locale, time_zone
FROM push_deliveries
JOIN alerts ON alerts.id = alert_id
JOIN push_tokens ON push_tokens.session_id = push_deliveries.session_id
JOIN active_homes ON active_homes.id = push_deliveries.home_id
WHERE push_deliveries.id = $1;

-- name: PostponePushDelivery :exec
UPDATE push_deliveries SET next_attempt_at = $2 WHERE id = $1;

-- name: DeletePushDelivery :exec
DELETE FROM push_deliveries WHERE id = $1;
