-- name: MarkUserDeleted :exec
UPDATE users SET deletion_requested_at = @now::timestamptz, email = '', password_hash = '' WHERE id = @id;

-- name: ListDeletedUserIDs :many
SELECT id FROM users WHERE deletion_requested_at IS NOT NULL;

-- name: GetDeletedUserHomeID :one
SELECT homes.id FROM users
LEFT JOIN homes ON homes.user_id = users.id
WHERE users.id = $1 AND deletion_requested_at IS NOT NULL;

-- name: PurgeUser :exec
DELETE FROM users WHERE id = $1 AND deletion_requested_at IS NOT NULL;
