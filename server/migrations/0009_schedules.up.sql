CREATE TABLE schedules (
    id uuid PRIMARY KEY,
    home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    days integer[] NOT NULL,
    date date,
    start_minute integer NOT NULL,
    end_minute integer NOT NULL,
    action text NOT NULL,
    setpoint_c double precision,
    source text NOT NULL,
    enabled boolean NOT NULL
);

CREATE INDEX schedules_home_id_idx ON schedules (home_id);
CREATE INDEX schedules_device_id_idx ON schedules (device_id);

-- What the scheduler has applied to each device, and what it still has to do.
CREATE TABLE schedule_states (
    device_id uuid PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
    home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    progress jsonb NOT NULL DEFAULT '{}',
    -- The next boundary, or the time of an edit or a reconnection that is not evaluated yet.
    due_at timestamptz,
    -- The user sent a command after due_at, so the due transition sends nothing.
    is_overridden boolean NOT NULL DEFAULT false,
    -- The user's answer, on or off, on removing the last "on" schedule of heating or hot water.
    final_state text,
    -- The unconfirmed commands of the transition that was due at transition_at.
    pending_commands jsonb,
    transition_at timestamptz NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    -- While is_sending, retry_at is the end of the sending replica's lease.
    is_sending boolean NOT NULL DEFAULT false,
    retry_at timestamptz,
    failure_code text
);

CREATE INDEX schedule_states_home_id_idx ON schedule_states (home_id);
CREATE INDEX schedule_states_due_at_idx ON schedule_states (due_at);
CREATE INDEX schedule_states_retry_at_idx ON schedule_states (retry_at) WHERE retry_at IS NOT NULL;
