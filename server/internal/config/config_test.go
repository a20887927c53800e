package config

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func parseWithVariable(name, value string) (Config, error) {
	environment := map[string]string{
		"DATABASE_URL": "postgres:///voltine",
		"REDIS_URL":    "redis://localhost",
		"JWT_SECRET":   strings.Repeat("s", 32),
	}
	environment[name] = value
	return Parse(environment)
}

func TestParseNeedsOnlyThreeVariables(t *testing.T) {
	_, err := parseWithVariable("UNRELATED", "")

	assert.NoError(t, err)
}

func TestParseNamesMissingVariable(t *testing.T) {
	_, err := parseWithVariable("REDIS_URL", "")

	assert.ErrorContains(t, err, "REDIS_URL")
}

func TestParseRefusesShortSecret(t *testing.T) {
	_, err := parseWithVariable("JWT_SECRET", strings.Repeat("s", 31))

	assert.EqualError(t, err, "JWT_SECRET has 31 bytes, expected at least 32")
}

func TestParseRefusesPartlyConfiguredService(t *testing.T) {
	_, err := parseWithVariable("SMTP_URL", "smtp://localhost")

	assert.EqualError(t, err, "MAIL_FROM is required when SMTP_URL is set")
}
