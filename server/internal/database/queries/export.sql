-- name: CreateExport :one
INSERT INTO exports (user_id, size_bytes, expires_at) VALUES ($1, $2, $3) RETURNING *;

-- name: GetExportSize :one
SELECT size_bytes FROM exports WHERE id = $1 AND user_id = $2 AND expires_at > @now;

-- name: ListExpiredExportIDs :many
SELECT id FROM exports WHERE expires_at <= @now OR user_id IS NULL;

-- name: DeleteExport :exec
DELETE FROM exports WHERE id = $1;
