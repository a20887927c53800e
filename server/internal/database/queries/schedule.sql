-- name: GetSchedule :one
SELECT * FROM schedules WHERE home_id = $1 AND id = $2;

-- name: ListHomeSchedules :many
SELECT * FROM schedules WHERE home_id = $1 ORDER BY date NULLS FIRST, days[1], start_minute, id;

-- name: ListDeviceSchedules :many
SELECT * FROM schedules WHERE device_id = ANY(@device_ids::uuid[]) ORDER BY date NULLS FIRST, days[1], start_minute, id;

-- name: UpsertSchedule :exec
INSERT INTO schedules (id, home_id, device_id, days, date, start_minute, end_minute, action, setpoint_c, source, enabled)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
ON CONFLICT (id) DO UPDATE
SET days = $4, date = $5, start_minute = $6, end_minute = $7, action = $8, setpoint_c = $9, source = $10, enabled = $11
WHERE schedules.home_id = $2;

-- name: DeleteSchedule :exec
DELETE FROM schedules WHERE home_id = $1 AND id = $2;

-- name: DeleteDeviceSchedules :exec
DELETE FROM schedules WHERE device_id = $1;
