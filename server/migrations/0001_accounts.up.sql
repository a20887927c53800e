CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL,
    password_hash bytea NOT NULL,
    locale text NOT NULL,
    onboarding_completed boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    deletion_requested_at timestamptz
);

-- A deletion request frees the address before the row is purged.
CREATE UNIQUE INDEX users_email_key ON users (email) WHERE deletion_requested_at IS NULL;

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_id_idx ON sessions (user_id);
CREATE INDEX sessions_expires_at_idx ON sessions (expires_at);

CREATE TABLE homes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    type text NOT NULL,
    surface_m2 integer NOT NULL,
    occupants integer NOT NULL,
    heating text NOT NULL,
    postcode text NOT NULL,
    has_solar boolean NOT NULL,
    has_battery boolean NOT NULL,
    subscribed_power_kva integer,
    time_zone text NOT NULL
);

-- Background work selects from this view, so that it stops at a deletion request.
CREATE VIEW active_homes AS
SELECT homes.id, homes.user_id, homes.time_zone, users.locale
FROM homes
JOIN users ON users.id = homes.user_id
WHERE users.deletion_requested_at IS NULL;
