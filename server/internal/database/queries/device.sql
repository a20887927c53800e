-- name: ListHomeDevices :many
SELECT sqlc.embed(d), sqlc.embed(g), sqlc.embed(c)
FROM devices d
JOIN gateway_devices g ON g.connection_id = d.connection_id AND g.gateway_id = d.gateway_id
JOIN gateway_connections c ON c.id = d.connection_id
WHERE d.home_id = $1
ORDER BY d.sequence_number;

-- name: GetDevice :one
SELECT sqlc.embed(d), sqlc.embed(g), sqlc.embed(c)
FROM devices d
JOIN gateway_devices g ON g.connection_id = d.connection_id AND g.gateway_id = d.gateway_id
JOIN gateway_connections c ON c.id = d.connection_id
WHERE d.home_id = $1 AND d.id = $2;

-- name: ListDevicesByIDs :many
SELECT sqlc.embed(d), sqlc.embed(g), sqlc.embed(c)
FROM devices d
JOIN gateway_devices g ON g.connection_id = d.connection_id AND g.gateway_id = d.gateway_id
JOIN gateway_connections c ON c.id = d.connection_id
WHERE d.id = ANY(@ids::uuid[]);

-- name: ListConnectionDevices :many
SELECT * FROM devices WHERE connection_id = $1;

-- name: CountDevices :one
SELECT count(*) FROM devices WHERE home_id = $1;

-- name: InsertDevice :one
INSERT INTO devices (home_id, connection_id, gateway_id, type, name, inverted, rated_power_w, created_at, recorded_until)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $8)
RETURNING id;

-- name: UpdateDevice :exec
UPDATE devices
SET name = coalesce(sqlc.narg(name), name),
    inverted = coalesce(sqlc.narg(inverted), inverted),
    rated_power_w = nullif(coalesce(sqlc.narg(rated_power_w)::integer, rated_power_w), 0)
WHERE home_id = @home_id AND id = @id;

-- name: UpdateDeviceRecording :exec
UPDATE devices SET counter = $2, recorded_until = $3 WHERE id = $1;

-- name: UpdateDeviceRenewal :exec
UPDATE devices SET is_renewing = $2 WHERE id = $1;

-- name: ListRenewingDeviceIDs :many
SELECT d.id FROM devices d JOIN active_homes h ON h.id = d.home_id WHERE d.is_renewing;

-- name: DeleteDevice :exec
DELETE FROM devices WHERE home_id = $1 AND id = $2;

-- name: ListHomesWithOnlineDevices :many
SELECT DISTINCT d.home_id
FROM devices d
JOIN gateway_connections c ON c.id = d.connection_id
JOIN active_homes h ON h.id = d.home_id
WHERE c.is_online;
