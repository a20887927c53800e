CREATE TABLE budget_settings (
    home_id uuid PRIMARY KEY REFERENCES homes ON DELETE CASCADE,
    daily_threshold_kwh numeric,
    budget_alert_on boolean NOT NULL,
    threshold_alert_on boolean NOT NULL,
    next_evaluation_at timestamptz NOT NULL
);

CREATE INDEX budget_settings_next_evaluation_at_idx ON budget_settings (next_evaluation_at)
WHERE budget_alert_on OR threshold_alert_on;

-- A row applies from its month until the next row. A NULL amount means no budget.
CREATE TABLE monthly_budgets (
    home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    first_month date NOT NULL,
    amount_eur numeric CHECK (amount_eur >= 1),
    PRIMARY KEY (home_id, first_month)
);

CREATE TABLE alerts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    kind text NOT NULL,
    period_key text NOT NULL,
    value_kwh numeric NOT NULL,
    value_eur numeric NOT NULL,
    -- Kilowatt-hours for a threshold, euros for a budget.
    limit_value numeric NOT NULL,
    -- An alert is active while it is breached and the home's date is before expiry_date.
    is_breached boolean NOT NULL,
    expiry_date date NOT NULL,
    is_pushed boolean NOT NULL,
    raised_at timestamptz NOT NULL,
    read_at timestamptz,
    UNIQUE (home_id, kind, period_key)
);

CREATE INDEX alerts_expiry_date_idx ON alerts (home_id, expiry_date);
CREATE INDEX alerts_unread_idx ON alerts (home_id) WHERE read_at IS NULL;

CREATE TABLE push_tokens (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    token text NOT NULL UNIQUE,
    platform text NOT NULL
);

-- A row is one pending push to one phone. It is deleted once the relay accepts it.
CREATE TABLE push_deliveries (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    alert_id uuid NOT NULL REFERENCES alerts ON DELETE CASCADE,
    session_id uuid NOT NULL REFERENCES push_tokens ON DELETE CASCADE,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    UNIQUE (alert_id, session_id)
);

CREATE INDEX push_deliveries_home_id_idx ON push_deliveries (home_id);
CREATE INDEX push_deliveries_session_id_idx ON push_deliveries (session_id);
CREATE INDEX push_deliveries_next_attempt_at_idx ON push_deliveries (next_attempt_at);
