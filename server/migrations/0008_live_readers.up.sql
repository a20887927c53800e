CREATE TABLE live_readers (
    home_id uuid PRIMARY KEY REFERENCES homes ON DELETE CASCADE,
    connection_id uuid NOT NULL,
    gateway_id text NOT NULL,
    curve jsonb NOT NULL DEFAULT '{}', -- meterindex.Curve
    FOREIGN KEY (connection_id, gateway_id) REFERENCES gateway_devices ON DELETE CASCADE
);
CREATE INDEX ON live_readers (connection_id, gateway_id);
