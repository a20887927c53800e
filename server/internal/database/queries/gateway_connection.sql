-- name: InsertGatewayConnection :one
INSERT INTO gateway_connections (home_id, name, protocol, username, created_at) VALUES ($1, $2, $3, $4, $5) RETURNING *;

-- name: ListGatewayConnections :many
SELECT * FROM gateway_connections WHERE home_id = $1 ORDER BY sequence_number;

-- name: LockGatewayConnectionHome :exec
SELECT id FROM homes WHERE id = (SELECT home_id FROM gateway_connections WHERE username = $1) FOR NO KEY UPDATE;

-- name: GetGatewayConnectionByUsername :one
SELECT * FROM gateway_connections WHERE username = $1;

-- name: UpdateGatewayConnectionStatus :exec
UPDATE gateway_connections SET is_online = $2, is_bridge_down = $3 WHERE id = $1;

-- name: DeleteGatewayConnections :many
WITH deleted AS (
    DELETE FROM gateway_connections
    WHERE home_id = @home_id AND id = coalesce(sqlc.narg(id), id)
    RETURNING id, username
)
INSERT INTO pending_revocations (connection_id, username) SELECT id, username FROM deleted RETURNING connection_id;

-- name: ListPendingRevocations :many
SELECT connection_id FROM pending_revocations;

-- name: GetPendingRevocation :one
SELECT username FROM pending_revocations WHERE connection_id = $1;

-- name: DeletePendingRevocation :exec
DELETE FROM pending_revocations WHERE connection_id = $1;

-- name: GetGatewayConnection :one
SELECT * FROM gateway_connections WHERE home_id = $1 AND id = $2;
