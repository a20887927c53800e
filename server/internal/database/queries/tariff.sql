-- name: ListTariffVersions :many
SELECT id, valid_from, tariff FROM tariff_versions WHERE home_id = $1 ORDER BY valid_from;

-- name: UpsertTariffVersion :one
INSERT INTO tariff_versions (home_id, valid_from, tariff) VALUES ($1, $2, $3)
ON CONFLICT (home_id, valid_from) DO UPDATE SET tariff = excluded.tariff
RETURNING id;

-- name: UpdateTariffVersion :one
UPDATE tariff_versions
SET valid_from = coalesce(sqlc.narg(valid_from), valid_from), tariff = @tariff
WHERE home_id = @home_id AND id = @id
RETURNING valid_from;

-- name: DeleteTariffVersion :exec
DELETE FROM tariff_versions WHERE home_id = $1 AND id = $2;

-- name: GetComparisonTariff :one
SELECT id, valid_from, tariff FROM comparison_tariffs WHERE home_id = $1;

-- name: UpsertComparisonTariff :one
INSERT INTO comparison_tariffs (home_id, valid_from, tariff) VALUES ($1, $2, $3)
ON CONFLICT (home_id) DO UPDATE SET valid_from = excluded.valid_from, tariff = excluded.tariff
RETURNING id;

-- name: DeleteComparisonTariff :exec
DELETE FROM comparison_tariffs WHERE home_id = $1;
