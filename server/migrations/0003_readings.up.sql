-- The suffix _mwh means milliwatt-hours.

-- What one source reported for one direction and local day.
CREATE TABLE interval_days (
    home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    date date NOT NULL,
    source text NOT NULL,
    direction text NOT NULL,
    day_start timestamptz NOT NULL,
    daily_total_mwh bigint,
    -- 8 big-endian bytes per interval, in ascending order: minutes since day_start (2), duration in minutes (2)
    -- and milliwatt-hours (4). SQL arrays are converted element by element, by both PostgreSQL and pgx.
    samples bytea NOT NULL CHECK (length(samples) % 8 = 0),
    PRIMARY KEY (home_id, date, source, direction)
);

-- Derived from interval_days and tariff_versions, in the transaction that changes either.
CREATE TABLE daily_totals (
    home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    date date NOT NULL,
    covered_minutes integer NOT NULL,
    imported_mwh bigint NOT NULL,
    offpeak_mwh bigint NOT NULL,
    base_mwh bigint NOT NULL,
    -- Includes base_cost_picoeur.
    peak_cost_picoeur bigint NOT NULL,
    offpeak_cost_picoeur bigint NOT NULL,
    base_cost_picoeur bigint NOT NULL,
    exported_mwh bigint,
    produced_mwh bigint,
    self_consumed_mwh bigint,
    -- What the meter link alone reports. Only this counts towards peer groups.
    link_imported_mwh bigint NOT NULL,
    link_covered_minutes integer NOT NULL,
    is_split_estimated boolean NOT NULL,
    is_price_estimated boolean NOT NULL,
    PRIMARY KEY (home_id, date)
);

-- The sums of daily_totals, written in the same transaction. date is the 1st of the month.
CREATE TABLE monthly_totals (
    LIKE daily_totals,
    PRIMARY KEY (home_id, date),
    FOREIGN KEY (home_id) REFERENCES homes ON DELETE CASCADE
);
