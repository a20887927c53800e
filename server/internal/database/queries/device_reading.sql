-- name: AddDeviceReading :batchexec
INSERT INTO device_readings AS r (
    home_id, device_id, hour_start, energy_mwh, discharged_mwh, on_seconds, plugged_in_seconds, observed_seconds
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
ON CONFLICT (device_id, hour_start) DO UPDATE
SET energy_mwh = coalesce(r.energy_mwh + $4, r.energy_mwh, $4),
    discharged_mwh = r.discharged_mwh + $5,
    on_seconds = least(r.on_seconds + $6, 3600),
    plugged_in_seconds = coalesce(r.plugged_in_seconds + $7, r.plugged_in_seconds, $7),
    observed_seconds = least(r.observed_seconds + $8, 3600);

-- name: ListDeviceReadings :many
SELECT * FROM device_readings
WHERE home_id = @home_id AND device_id = coalesce(sqlc.narg(device_id), device_id)
    AND hour_start >= @start_time AND hour_start < @end_time
ORDER BY hour_start;

-- name: DeleteDeviceReadings :exec
DELETE FROM device_readings
WHERE home_id = @home_id
    AND (device_id, hour_start) IN (SELECT unnest(@device_ids::uuid[]), unnest(@hour_starts::timestamptz[]));

-- name: SumSolarProduction :many
SELECT r.hour_start, sum(r.energy_mwh)::bigint AS energy_mwh
FROM device_readings r
JOIN devices d ON d.id = r.device_id
WHERE r.home_id = $1 AND r.hour_start >= $2 AND d.type = 'solar' AND r.energy_mwh IS NOT NULL
GROUP BY r.hour_start
ORDER BY r.hour_start;
