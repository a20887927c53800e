-- name: ListAssessments :many
SELECT * FROM assessments WHERE home_id = $1 ORDER BY month DESC;

-- name: GetAssessment :one
SELECT * FROM assessments WHERE home_id = $1 AND id = $2;

-- name: UpsertAssessment :exec
INSERT INTO assessments (home_id, month, advice) VALUES ($1, $2, $3)
ON CONFLICT (home_id, month) DO UPDATE SET advice = excluded.advice WHERE assessments.advice <> excluded.advice;

-- name: ClearAssessments :exec
-- Keeps the rows, so that importing the readings again restores the done marks.
UPDATE assessments SET advice = '[]' WHERE home_id = @home_id AND month = ANY(@months::date[]);

-- name: MarkAdvice :exec
UPDATE assessments
SET done_advice_codes = array_remove(done_advice_codes, @code::text) || CASE WHEN @is_done::boolean THEN ARRAY[@code::text] END
WHERE home_id = @home_id AND id = @id;

-- name: ListHomesDueForAssessment :many
SELECT home_id FROM assessment_cursors
JOIN active_homes ON active_homes.id = home_id
WHERE due_at <= @now
ORDER BY due_at
LIMIT @max_count;

-- name: GetDueAssessmentMonth :one
SELECT first_month FROM assessment_cursors WHERE home_id = @home_id AND due_at <= @now;

-- name: RewindAssessmentCursor :exec
INSERT INTO assessment_cursors (home_id, first_month, due_at) VALUES ($1, $2, $3)
ON CONFLICT (home_id) DO UPDATE SET first_month = excluded.first_month, due_at = excluded.due_at
WHERE excluded.first_month < assessment_cursors.first_month;

-- name: ResetAssessmentCursor :exec
UPDATE assessment_cursors
SET first_month = least(first_month, (SELECT min(month) FROM assessments WHERE assessments.home_id = @home_id)), due_at = @now
WHERE assessment_cursors.home_id = @home_id;

-- name: AdvanceAssessmentCursor :exec
UPDATE assessment_cursors SET first_month = $2, due_at = $3 WHERE home_id = $1;
