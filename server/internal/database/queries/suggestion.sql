-- name: ListSuggestions :many
SELECT * FROM suggestions WHERE home_id = $1
ORDER BY CASE WHEN status = 'open' THEN saving_picoeuros END DESC NULLS LAST, status_changed_at DESC, id;

-- name: SummarizeOpenSuggestions :one
SELECT count(*)::integer AS open_count, coalesce(sum(saving_picoeuros), 0)::bigint AS saving_picoeuros
FROM suggestions WHERE home_id = $1 AND status = 'open';

-- name: UpsertOpenSuggestion :exec
INSERT INTO suggestions (id, home_id, device_id, status, proposal, saving_picoeuros, created_at, status_changed_at)
VALUES (@id, @home_id, @device_id, 'open', @proposal, @saving_picoeuros, @now, @now)
ON CONFLICT (id) DO UPDATE SET proposal = excluded.proposal, saving_picoeuros = excluded.saving_picoeuros;

-- name: UpdateSuggestionStatus :exec
UPDATE suggestions SET status = $3, schedule_id = $4, status_changed_at = $5 WHERE home_id = $1 AND id = $2;

-- name: UnlinkSuggestionSchedule :exec
UPDATE suggestions SET schedule_id = NULL WHERE schedule_id = $1;

-- name: UpdateMeasuredSaving :exec
UPDATE suggestions SET measured_total_picoeuros = $3, measured_monthly_picoeuros = $4 WHERE home_id = $1 AND id = $2;

-- name: DeleteDismissedSuggestions :exec
DELETE FROM suggestions WHERE home_id = @home_id AND status IN ('rejected', 'withdrawn') AND status_changed_at <= @until;

-- name: ListHomesDueForSuggestions :many
SELECT homes.id FROM homes
JOIN active_homes ON active_homes.id = homes.id
WHERE suggestions_due_at <= @now
ORDER BY suggestions_due_at
LIMIT @row_limit::integer;

-- name: SetSuggestionsDueAt :exec
UPDATE homes SET suggestions_due_at = $2 WHERE id = $1;

-- name: MarkSuggestionsDue :exec
UPDATE homes SET suggestions_due_at = 'epoch' WHERE id = $1;
