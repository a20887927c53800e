-- tariff is the JSON encoding of tariff.Tariff: rates in microeuros per kWh, the standing charge in picoeuros.
CREATE TABLE tariff_versions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    valid_from date NOT NULL,
    tariff jsonb NOT NULL,
    UNIQUE (home_id, valid_from)
);

CREATE TABLE comparison_tariffs (
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    home_id uuid PRIMARY KEY REFERENCES homes ON DELETE CASCADE,
    valid_from date NOT NULL,
    tariff jsonb NOT NULL
);
