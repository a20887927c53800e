-- name: ListIntervalDays :many
SELECT date, source, direction, day_start, daily_total_mwh, samples
FROM interval_days
WHERE home_id = @home_id AND date >= @from_date AND date < @to_date;

-- name: ListIntervalDaysOfDirection :many
SELECT date, source, direction, day_start, daily_total_mwh, samples
FROM interval_days
WHERE home_id = @home_id AND date >= @from_date AND date < @to_date AND direction = @direction;

-- name: ListLatestIntervalDays :many
-- Returns the rows of the latest day with imported energy, today at most.
SELECT date, source, direction, day_start, daily_total_mwh, samples
FROM interval_days
WHERE interval_days.home_id = @home_id AND interval_days.date = (
    SELECT totals.date FROM daily_totals AS totals
    WHERE totals.home_id = @home_id AND totals.date <= @today AND totals.covered_minutes > 0
    ORDER BY totals.date DESC LIMIT 1
);

-- name: DeleteIntervalDays :exec
DELETE FROM interval_days
WHERE home_id = @home_id AND date = ANY(@dates::date[]) AND source = @source AND direction = @direction;

-- name: DeleteSourceIntervalDays :exec
DELETE FROM interval_days
WHERE home_id = @home_id AND date >= @from_date AND date < @to_date AND source = @source;

-- name: InsertIntervalDays :copyfrom
INSERT INTO interval_days (home_id, date, source, direction, day_start, daily_total_mwh, samples)
VALUES ($1, $2, $3, $4, $5, $6, $7);

-- name: GetReadingDateRange :one
SELECT min(date)::date AS first_date, max(date)::date AS last_date
FROM daily_totals
WHERE home_id = $1 AND covered_minutes > 0
HAVING min(date) IS NOT NULL;

-- name: GetFirstReadingDate :one
SELECT date FROM daily_totals WHERE home_id = $1 AND covered_minutes > 0 ORDER BY date LIMIT 1;

-- name: HasSplitEstimate :one
SELECT EXISTS (SELECT FROM monthly_totals WHERE home_id = $1 AND is_split_estimated);

-- name: ListDailyTotals :many
SELECT date, covered_minutes, imported_mwh, offpeak_mwh, base_mwh, peak_cost_picoeur, offpeak_cost_picoeur,
    base_cost_picoeur, exported_mwh, produced_mwh, self_consumed_mwh, is_split_estimated, is_price_estimated
FROM daily_totals
WHERE home_id = @home_id AND date >= @from_date AND date < @to_date
ORDER BY date;

-- name: ListDailyTotalsWithAllColumns :many
SELECT * FROM daily_totals WHERE home_id = @home_id AND date >= @from_date AND date < @to_date;

-- name: DeleteDailyTotals :exec
DELETE FROM daily_totals WHERE home_id = @home_id AND date = ANY(@dates::date[]);

-- name: InsertDailyTotals :copyfrom
INSERT INTO daily_totals (
    home_id, date, covered_minutes, imported_mwh, offpeak_mwh, base_mwh, peak_cost_picoeur, offpeak_cost_picoeur,
    base_cost_picoeur, exported_mwh, produced_mwh, self_consumed_mwh, link_imported_mwh, link_covered_minutes,
    is_split_estimated, is_price_estimated
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16);

-- name: ListMonthlyTotals :many
SELECT date, covered_minutes, imported_mwh, offpeak_mwh, base_mwh, peak_cost_picoeur, offpeak_cost_picoeur,
    base_cost_picoeur, exported_mwh, produced_mwh, self_consumed_mwh, is_split_estimated, is_price_estimated
FROM monthly_totals
WHERE home_id = @home_id AND date >= @from_date AND date < @to_date
ORDER BY date;

-- name: DeleteMonthlyTotals :exec
DELETE FROM monthly_totals WHERE home_id = @home_id AND date >= @from_date AND date < @to_date;

-- name: InsertMonthlyTotals :exec
INSERT INTO monthly_totals
SELECT home_id, date_trunc('month', date::timestamp)::date AS month, sum(covered_minutes), sum(imported_mwh),
    sum(offpeak_mwh), sum(base_mwh), sum(peak_cost_picoeur), sum(offpeak_cost_picoeur), sum(base_cost_picoeur),
    sum(exported_mwh), sum(produced_mwh), sum(self_consumed_mwh), sum(link_imported_mwh), sum(link_covered_minutes),
    bool_or(is_split_estimated), bool_or(is_price_estimated)
FROM daily_totals
WHERE daily_totals.home_id = @home_id AND daily_totals.date >= @from_date AND daily_totals.date < @to_date
GROUP BY home_id, month;
