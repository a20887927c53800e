-- The code is derived from id and JWT_SECRET, so a copy of this table reveals none.
CREATE TABLE password_resets (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    attempt_count integer NOT NULL DEFAULT 0,
    -- NULL once the mail is sent.
    next_send_at timestamptz,
    expires_at timestamptz NOT NULL
);

CREATE INDEX password_resets_unsent_idx ON password_resets (expires_at) WHERE next_send_at IS NOT NULL;

-- A row outlives its user until its file is deleted, so that a storage outage cannot delay a purge.
CREATE TABLE exports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid REFERENCES users ON DELETE SET NULL,
    size_bytes integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX exports_user_id_idx ON exports (user_id);
CREATE INDEX exports_expires_at_idx ON exports (expires_at);

CREATE INDEX users_deleted_idx ON users (id) WHERE deletion_requested_at IS NOT NULL;
