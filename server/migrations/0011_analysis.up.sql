-- Every month column holds the month's first date.

CREATE INDEX homes_peer_group_idx ON homes (type, heating, postcode);

-- A row records that the group's totals for the month are taken. They are never taken again.
CREATE TABLE peer_snapshots (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    home_type text NOT NULL,
    heating text NOT NULL,
    department text NOT NULL,
    min_occupants integer NOT NULL,
    month date NOT NULL,
    UNIQUE (home_type, heating, department, min_occupants, month)
);

-- home_id serves only to leave a home out of its own comparison, and to erase its total.
CREATE TABLE peer_totals (
    home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    month date NOT NULL,
    snapshot_id bigint NOT NULL REFERENCES peer_snapshots,
    total_kwh integer NOT NULL CHECK (total_kwh % 10 = 0),
    PRIMARY KEY (home_id, month)
);

CREATE INDEX peer_totals_snapshot_id_idx ON peer_totals (snapshot_id);

-- An assessment stores only its advice. Its figures are read from daily_totals, like the analysis.
CREATE TABLE assessments (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    month date NOT NULL,
    advice jsonb NOT NULL,
    done_advice_codes text[] NOT NULL DEFAULT '{}',
    UNIQUE (home_id, month)
);

-- first_month is the earliest month whose assessment is missing or out of date.
CREATE TABLE assessment_cursors (
    home_id uuid PRIMARY KEY REFERENCES homes ON DELETE CASCADE,
    first_month date NOT NULL,
    due_at timestamptz NOT NULL
);

CREATE INDEX assessment_cursors_due_at_idx ON assessment_cursors (due_at);
