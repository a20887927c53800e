-- name: ListConnectionGatewayDevices :many
SELECT * FROM gateway_devices WHERE connection_id = $1 ORDER BY gateway_id;

-- name: ListAnnouncedDevices :many
SELECT g.connection_id, g.descriptor, (d.id IS NOT NULL)::boolean AS is_added
FROM gateway_devices g
JOIN gateway_connections c ON c.id = g.connection_id
LEFT JOIN devices d ON d.connection_id = g.connection_id AND d.gateway_id = g.gateway_id
WHERE g.home_id = $1 AND g.is_announced
ORDER BY c.sequence_number, g.gateway_id;

-- name: UpsertGatewayDevice :exec
INSERT INTO gateway_devices (home_id, connection_id, gateway_id, is_announced, is_available, descriptor, state, updated_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
ON CONFLICT (connection_id, gateway_id) DO UPDATE
SET is_announced = $4, is_available = $5, descriptor = $6, state = $7, updated_at = $8;

-- name: InsertUnannouncedGatewayDevice :exec
INSERT INTO gateway_devices (home_id, connection_id, gateway_id, is_announced, is_available, descriptor, state, updated_at)
VALUES ($1, $2, $3, false, $4, $5, '{}', $6)
ON CONFLICT DO NOTHING;

-- name: DeleteUnusedGatewayDevices :exec
DELETE FROM gateway_devices g
WHERE g.home_id = $1 AND NOT g.is_announced
    AND NOT EXISTS (SELECT FROM devices d WHERE d.connection_id = g.connection_id AND d.gateway_id = g.gateway_id)
    AND NOT EXISTS (SELECT FROM live_readers r WHERE r.connection_id = g.connection_id AND r.gateway_id = g.gateway_id);
