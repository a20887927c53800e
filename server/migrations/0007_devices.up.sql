CREATE TABLE gateway_connections (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    name text NOT NULL,
    protocol text NOT NULL CHECK (protocol IN ('shelly', 'zigbee2mqtt', 'evcc', 'generic')),
    -- The broker user and the second level of its topics. Only the broker has the password's hash.
    username text NOT NULL UNIQUE,
    is_online boolean NOT NULL DEFAULT false,
    is_bridge_down boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON gateway_connections (home_id);

-- Credentials still to be deleted from the broker. A row outlives its home.
CREATE TABLE pending_revocations (
    connection_id uuid PRIMARY KEY,
    username text NOT NULL
);

-- What each connection reports, whether or not the user has added it.
CREATE TABLE gateway_devices (
    home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    connection_id uuid NOT NULL REFERENCES gateway_connections ON DELETE CASCADE,
    gateway_id text NOT NULL,
    -- False for an ID that the user typed, or that the connection no longer lists.
    is_announced boolean NOT NULL,
    is_available boolean NOT NULL,
    descriptor jsonb NOT NULL, -- gateway.Descriptor
    state jsonb NOT NULL, -- gateway.State
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (connection_id, gateway_id)
);
CREATE INDEX ON gateway_devices (home_id);

CREATE TABLE devices (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    connection_id uuid NOT NULL,
    gateway_id text NOT NULL,
    type text NOT NULL CHECK (type IN ('thermostat', 'radiator', 'water_heater', 'ev_charger', 'solar', 'battery', 'other')),
    name text NOT NULL,
    inverted boolean NOT NULL,
    rated_power_w integer,
    -- The server repeats the last "on", which would otherwise expire on the device.
    is_renewing boolean NOT NULL DEFAULT false,
    counter jsonb NOT NULL DEFAULT '{}', -- meterindex.Counter
    -- device_readings accounts for the device's time until this instant.
    recorded_until timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (connection_id, gateway_id),
    FOREIGN KEY (connection_id, gateway_id) REFERENCES gateway_devices ON DELETE CASCADE
);
CREATE INDEX ON devices (home_id);
CREATE INDEX ON devices (id) WHERE is_renewing;

CREATE TABLE device_readings (
    home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    hour_start timestamptz NOT NULL,
    energy_mwh bigint, -- NULL without metering
    discharged_mwh bigint NOT NULL,
    on_seconds integer NOT NULL,
    plugged_in_seconds integer, -- NULL unless the device reports it
    observed_seconds integer NOT NULL,
    PRIMARY KEY (device_id, hour_start)
);
CREATE INDEX ON device_readings (home_id, hour_start);
