-- name: CreateUser :one
INSERT INTO users (email, password_hash, locale, created_at) VALUES ($1, $2, $3, $4) RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = $1;

-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = $1 AND deletion_requested_at IS NULL;

-- name: UpdateUser :one
UPDATE users
SET locale = coalesce(sqlc.narg(locale), locale),
    onboarding_completed = coalesce(sqlc.narg(onboarding_completed), onboarding_completed)
WHERE id = @id
RETURNING *;

-- name: GetOnboardingProgress :one
SELECT
    EXISTS (SELECT FROM homes WHERE homes.user_id = $1) AS has_home,
    EXISTS (SELECT FROM homes JOIN tariff_versions ON home_id = homes.id WHERE homes.user_id = $1) AS has_tariff;
