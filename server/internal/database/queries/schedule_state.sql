-- name: MarkScheduleStateEdited :exec
INSERT INTO schedule_states (device_id, home_id, due_at, transition_at, final_state)
VALUES (@device_id, @home_id, @now::timestamptz, @now::timestamptz, @final_state)
ON CONFLICT (device_id) DO UPDATE
SET due_at = excluded.due_at, is_overridden = false,
    final_state = CASE WHEN NOT @has_on_schedule::boolean THEN coalesce(excluded.final_state, schedule_states.final_state) END;

-- name: MarkScheduleStateReconnected :exec
UPDATE schedule_states SET due_at = @now::timestamptz, attempt_count = 0 WHERE device_id = @device_id;

-- name: MarkScheduleStateOverridden :exec
UPDATE schedule_states
SET is_overridden = coalesce(due_at <= @now::timestamptz, false), pending_commands = NULL, failure_code = NULL
WHERE device_id = @device_id AND (due_at <= @now::timestamptz OR pending_commands IS NOT NULL OR failure_code IS NOT NULL);

-- name: MarkHomeScheduleStatesDue :exec
UPDATE schedule_states SET due_at = @now::timestamptz WHERE home_id = @home_id;

-- name: LockDueScheduleStates :many
SELECT sqlc.embed(schedule_states), active_homes.time_zone
FROM schedule_states
JOIN active_homes ON active_homes.id = schedule_states.home_id
WHERE retry_at <= @now::timestamptz OR (due_at <= @now::timestamptz AND NOT is_sending)
LIMIT @row_limit::integer
FOR UPDATE OF schedule_states SKIP LOCKED;

-- name: UpdateScheduleStates :batchexec
UPDATE schedule_states
SET progress = $3, due_at = $4, is_overridden = $5, final_state = $6, pending_commands = $7, transition_at = $8,
    attempt_count = $9, is_sending = $10, retry_at = $11, failure_code = $12
WHERE device_id = $1 AND home_id = $2;

-- name: ConfirmScheduleCommands :exec
UPDATE schedule_states
SET is_sending = false, retry_at = NULL, pending_commands = NULL, failure_code = NULL
WHERE device_id = @device_id AND is_sending AND retry_at = @lease_end::timestamptz;

-- name: FailScheduleCommands :exec
-- A manual command may have cancelled the pending commands meanwhile.
UPDATE schedule_states
SET is_sending = false, retry_at = @retry_at, attempt_count = @attempt_count,
    failure_code = CASE WHEN pending_commands IS NOT NULL THEN sqlc.narg(failure_code)::text END
WHERE device_id = @device_id AND is_sending AND retry_at = @lease_end::timestamptz;

-- name: ListScheduleFailures :many
SELECT device_id, transition_at, failure_code::text FROM schedule_states
WHERE home_id = @home_id AND failure_code IS NOT NULL AND transition_at > @since
ORDER BY transition_at;

-- name: DeleteScheduleState :one
DELETE FROM schedule_states WHERE device_id = $1 RETURNING *;
