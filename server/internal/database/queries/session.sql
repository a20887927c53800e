-- name: CreateSession :one
-- Returns no row if the password changed or the account was deleted after the credentials were checked.
INSERT INTO sessions (user_id, expires_at)
SELECT users.id, @expires_at FROM users
WHERE users.id = @user_id AND password_hash = @password_hash AND deletion_requested_at IS NULL
FOR SHARE
RETURNING id;

-- name: GetPrincipal :one
SELECT sessions.user_id, users.locale, homes.id AS home_id, homes.time_zone
FROM sessions
JOIN users ON users.id = sessions.user_id
LEFT JOIN homes ON homes.user_id = sessions.user_id
WHERE sessions.id = $1;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = $1;

-- name: ListSessionIDs :many
SELECT id FROM sessions WHERE user_id = $1 ORDER BY id;

-- name: LockSession :one
SELECT id FROM sessions WHERE id = $1 FOR NO KEY UPDATE;

-- name: ListExpiredSessionIDs :many
SELECT id FROM sessions WHERE expires_at <= @now;
