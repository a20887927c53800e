-- name: GetBudgetSettings :one
SELECT * FROM budget_settings WHERE home_id = $1;

-- name: UpsertBudgetSettings :exec
INSERT INTO budget_settings (home_id, daily_threshold_kwh, budget_alert_on, threshold_alert_on, next_evaluation_at)
VALUES ($1, $2, $3, $4, $5)
ON CONFLICT (home_id) DO UPDATE
SET daily_threshold_kwh = $2, budget_alert_on = $3, threshold_alert_on = $4, next_evaluation_at = $5;

-- name: ListHomeIDsDueForEvaluation :many
SELECT home_id FROM budget_settings
JOIN active_homes ON active_homes.id = home_id
WHERE next_evaluation_at <= @now AND (budget_alert_on OR threshold_alert_on);

-- name: SetNextEvaluation :exec
UPDATE budget_settings SET next_evaluation_at = $2 WHERE home_id = $1;

-- name: ListMonthlyBudgets :many
SELECT first_month, amount_eur FROM monthly_budgets WHERE home_id = $1 ORDER BY first_month;

-- name: UpsertMonthlyBudget :exec
INSERT INTO monthly_budgets (home_id, first_month, amount_eur) VALUES ($1, $2, $3)
ON CONFLICT (home_id, first_month) DO UPDATE SET amount_eur = $3;

-- name: GetBudgetSummary :one
-- One round trip for the Dashboard. budget_eur is 0 without a budget. The arrays describe the months
-- of [fit_from, fit_to).
SELECT
    coalesce((
        SELECT amount_eur FROM monthly_budgets
        WHERE monthly_budgets.home_id = @home_id AND first_month <= @today
        ORDER BY first_month DESC LIMIT 1
    ), 0)::numeric AS budget_eur,
    (SELECT count(*) FROM alerts WHERE alerts.home_id = @home_id AND read_at IS NULL)::integer AS unread_alert_count,
    array_agg(date)::date[] AS months,
    array_agg(imported_mwh)::bigint[] AS energies_mwh,
    array_agg(covered_minutes)::integer[] AS covered_minutes
FROM monthly_totals
WHERE monthly_totals.home_id = @home_id AND date >= @fit_from AND date < @fit_to;
