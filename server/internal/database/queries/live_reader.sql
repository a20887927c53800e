-- name: GetLiveReader :one
SELECT sqlc.embed(r), sqlc.embed(c), g.is_available
FROM live_readers r
JOIN active_homes h ON h.id = r.home_id
JOIN gateway_devices g ON g.connection_id = r.connection_id AND g.gateway_id = r.gateway_id
JOIN gateway_connections c ON c.id = r.connection_id
WHERE r.home_id = $1;

-- name: UpsertLiveReader :exec
INSERT INTO live_readers AS r (home_id, connection_id, gateway_id) VALUES ($1, $2, $3)
ON CONFLICT (home_id) DO UPDATE SET connection_id = $2, gateway_id = $3, curve = DEFAULT
WHERE r.connection_id <> $2 OR r.gateway_id <> $3;

-- name: UpdateLiveReaderCurve :exec
UPDATE live_readers SET curve = $2 WHERE home_id = $1;

-- name: DeleteLiveReader :exec
DELETE FROM live_readers WHERE home_id = $1;
