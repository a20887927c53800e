-- name: ListPeerSnapshots :many
SELECT month,
    ARRAY(SELECT total_kwh FROM peer_totals WHERE snapshot_id = peer_snapshots.id AND home_id <> @excluded_home_id)::integer[]
        AS totals_kwh
FROM peer_snapshots
WHERE home_type = @home_type AND heating = @heating AND department = @department AND min_occupants = @min_occupants
    AND peer_snapshots.month >= @first_month AND peer_snapshots.month <= @last_month;

-- name: ListPeerCandidates :many
-- Returns what the meter link alone reported in each month, for the group's homes that hold a
-- verified link. A home that changed its profile does not join a second group for the same month.
-- A group of fewer than min_home_count such homes gives no row.
WITH linked_homes AS (
    SELECT homes.id, homes.time_zone
    FROM homes
    JOIN active_homes ON active_homes.id = homes.id
    JOIN meter_links ON meter_links.home_id = homes.id AND meter_links.status IN ('active', 'error')
    WHERE homes.type = @home_type AND homes.heating = @heating
        AND homes.postcode >= @first_postcode AND homes.postcode <= @last_postcode
        AND homes.occupants >= @min_occupants AND homes.occupants <= @max_occupants
)
SELECT totals.home_id, linked_homes.time_zone, totals.date AS month, totals.link_imported_mwh, totals.link_covered_minutes
FROM linked_homes
JOIN monthly_totals AS totals ON totals.home_id = linked_homes.id AND totals.date = ANY(@months::date[])
WHERE (SELECT count(*) FROM linked_homes) >= @min_home_count::integer
    AND NOT EXISTS (SELECT FROM peer_totals WHERE peer_totals.home_id = totals.home_id AND peer_totals.month = totals.date);

-- name: CreatePeerSnapshot :exec
-- Does nothing if a concurrent request created the snapshot first.
WITH snapshot AS (
    INSERT INTO peer_snapshots (home_type, heating, department, min_occupants, month)
    VALUES (@home_type, @heating, @department, @min_occupants, @month)
    ON CONFLICT DO NOTHING
    RETURNING id, month
)
INSERT INTO peer_totals (snapshot_id, month, home_id, total_kwh)
SELECT id, month, unnest(@home_ids::uuid[]), unnest(@totals_kwh::integer[]) FROM snapshot
ON CONFLICT DO NOTHING;

-- name: DeletePeerTotalsWithoutReadings :exec
DELETE FROM peer_totals
WHERE peer_totals.home_id = $1 AND NOT EXISTS (
    SELECT FROM monthly_totals WHERE monthly_totals.home_id = $1 AND date = peer_totals.month AND link_covered_minutes > 0
);
