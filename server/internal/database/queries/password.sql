-- name: ReplacePasswordHash :one
-- Returns no row if the password changed or the account was deleted since previous_hash was read.
UPDATE users SET password_hash = @password_hash
WHERE id = @id AND password_hash = @previous_hash AND deletion_requested_at IS NULL
RETURNING *;

-- name: ReplacePasswordReset :exec
INSERT INTO password_resets (user_id, next_send_at, expires_at)
SELECT users.id, @now::timestamptz, @expires_at FROM users WHERE email = @email AND deletion_requested_at IS NULL
ON CONFLICT (user_id) DO UPDATE
SET id = excluded.id, attempt_count = 0, next_send_at = excluded.next_send_at, expires_at = excluded.expires_at;

-- name: ListUnsentPasswordResetIDs :many
SELECT id FROM password_resets WHERE expires_at > @now AND next_send_at <= @now;

-- name: ClaimPasswordResetMail :one
UPDATE password_resets SET next_send_at = @lease_end::timestamptz
FROM users
WHERE password_resets.id = @id AND users.id = user_id AND next_send_at <= @now::timestamptz
RETURNING users.email, users.locale;

-- name: MarkPasswordResetSent :exec
UPDATE password_resets SET next_send_at = NULL WHERE id = $1;

-- name: CountPasswordResetAttempt :one
UPDATE password_resets SET attempt_count = attempt_count + 1
FROM users
WHERE users.id = user_id AND email = @email AND deletion_requested_at IS NULL
    AND expires_at > @now AND attempt_count < @max_attempt_count
RETURNING password_resets.id, sqlc.embed(users);

-- name: DeletePasswordReset :exec
DELETE FROM password_resets WHERE user_id = $1;
