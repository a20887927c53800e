-- name: SendNotification :exec
SELECT pg_notify(@channel::text, @payload::text);

-- name: TryAdvisoryLock :one
SELECT pg_try_advisory_lock(hashtext(@name::text));
