-- When the suggestion job next plans the home. The epoch means at once.
ALTER TABLE homes ADD COLUMN suggestions_due_at timestamptz NOT NULL DEFAULT 'epoch';

CREATE INDEX homes_suggestions_due_at_idx ON homes (suggestions_due_at);

CREATE TABLE suggestions (
    id uuid PRIMARY KEY,
    home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    -- One of open, accepted, rejected and withdrawn.
    status text NOT NULL,
    -- The schedule, the reason as a code with parameters, the timeline and the predicted figures.
    proposal jsonb NOT NULL,
    saving_picoeuros bigint NOT NULL,
    schedule_id uuid REFERENCES schedules ON DELETE SET NULL,
    measured_total_picoeuros bigint,
    measured_monthly_picoeuros bigint,
    created_at timestamptz NOT NULL,
    status_changed_at timestamptz NOT NULL
);

CREATE INDEX suggestions_home_id_idx ON suggestions (home_id);
CREATE INDEX suggestions_device_id_idx ON suggestions (device_id);
CREATE INDEX suggestions_schedule_id_idx ON suggestions (schedule_id);
