-- name: GetHome :one
SELECT * FROM homes WHERE id = $1;

-- name: GetActiveHome :one
SELECT * FROM active_homes WHERE id = $1;

-- name: LockHome :one
SELECT time_zone FROM homes WHERE id = $1 FOR NO KEY UPDATE;

-- name: LockUserHome :one
SELECT * FROM homes WHERE user_id = $1 FOR NO KEY UPDATE;

-- name: UpsertHome :one
INSERT INTO homes (
    user_id, type, surface_m2, occupants, heating, postcode, has_solar, has_battery, subscribed_power_kva, time_zone
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
ON CONFLICT (user_id) DO UPDATE
SET type = $2, surface_m2 = $3, occupants = $4, heating = $5, postcode = $6, has_solar = $7, has_battery = $8,
    subscribed_power_kva = $9, time_zone = $10
RETURNING *;
