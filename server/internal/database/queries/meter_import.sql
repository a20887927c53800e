-- name: ListHomeMeterRefs :many
SELECT meter_ref FROM meter_links WHERE meter_links.home_id = $1
UNION ALL
SELECT meter_ref FROM imported_meters WHERE imported_meters.home_id = $1;

-- name: SaveImportedMeter :exec
INSERT INTO imported_meters (home_id, meter_ref) VALUES ($1, $2)
ON CONFLICT (home_id) DO UPDATE SET meter_ref = $2;

-- name: DeleteUnusedImportedMeter :exec
DELETE FROM imported_meters
WHERE imported_meters.home_id = $1
    AND NOT EXISTS (SELECT FROM interval_days WHERE interval_days.home_id = $1 AND source = 'import');

-- name: ListImportedDates :many
SELECT DISTINCT date FROM interval_days
WHERE home_id = @home_id AND source = 'import' AND date >= @from_date AND date < @to_date
ORDER BY date DESC;
