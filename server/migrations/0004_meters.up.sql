-- A home's link to Enedis. Each consent attempt replaces the row, with a new id.
CREATE TABLE meter_links (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    home_id uuid NOT NULL UNIQUE REFERENCES homes ON DELETE CASCADE,
    meter_ref text NOT NULL,
    status text NOT NULL,
    error_code text,
    requested_at timestamptz NOT NULL,
    -- The OAuth state, until the callback uses it.
    consent_state text UNIQUE,
    authorization_id bigint,
    includes_export boolean NOT NULL DEFAULT false,
    -- The contract's windows. NULL until they are fetched.
    offpeak_windows jsonb,
    has_daily_totals_only boolean NOT NULL DEFAULT false,
    -- The newest day that a sync received.
    latest_date date,
    last_sync_at timestamptz,
    next_sync_at timestamptz,
    failure_count integer NOT NULL DEFAULT 0,
    -- While next_history_at is set, the days [history_from, history_to) remain to be fetched.
    history_from date NOT NULL DEFAULT 'epoch',
    history_to date NOT NULL DEFAULT 'epoch',
    has_history_totals boolean NOT NULL DEFAULT false,
    next_history_at timestamptz
);

-- A meter and an Enedis authorisation belong to one verified link at a time. Pending links block nobody.
CREATE UNIQUE INDEX meter_links_meter_ref_key ON meter_links (meter_ref) WHERE status IN ('active', 'error');
CREATE UNIQUE INDEX meter_links_authorization_id_key ON meter_links (authorization_id) WHERE status IN ('active', 'error');

CREATE INDEX meter_links_next_sync_at_idx ON meter_links (next_sync_at) WHERE next_sync_at IS NOT NULL;
CREATE INDEX meter_links_next_history_at_idx ON meter_links (next_history_at) WHERE next_history_at IS NOT NULL;

-- The meter number of the last imported file that had one.
CREATE TABLE imported_meters (
    home_id uuid PRIMARY KEY REFERENCES homes ON DELETE CASCADE,
    meter_ref text NOT NULL
);
