// Package config reads the server's settings from environment variables.
package config

import (
	"fmt"
	"log/slog"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

// Config is the configuration of `voltine serve`. docs/operations.md describes each variable.
type Config struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	RedisURL    string `env:"REDIS_URL,notEmpty"`
	JWTSecret   string `env:"JWT_SECRET,notEmpty"`

	HTTPAddress        string     `env:"HTTP_ADDR" envDefault:":8080"`
	MetricsAddress     string     `env:"METRICS_ADDR"`
	PublicURL          string     `env:"PUBLIC_URL"`
	TrustedProxies     []string   `env:"TRUSTED_PROXIES"`
	RateLimitPerMinute int        `env:"RATE_LIMIT_PER_MINUTE" envDefault:"600"`
	LogLevel           slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	EnedisBaseURL      string `env:"ENEDIS_BASE_URL"`
	EnedisAuthorizeURL string `env:"ENEDIS_AUTHORIZE_URL"`
	EnedisClientID     string `env:"ENEDIS_CLIENT_ID"`
	EnedisClientSecret string `env:"ENEDIS_CLIENT_SECRET"`

	MQTTURL       string `env:"MQTT_URL"`
	MQTTUsername  string `env:"MQTT_USERNAME"`
	MQTTPassword  string `env:"MQTT_PASSWORD"`
	MQTTPublicURL string `env:"MQTT_PUBLIC_URL"`

	PushRelayURL string `env:"PUSH_RELAY_URL"`

	SMTPURL  string `env:"SMTP_URL"`
	MailFrom string `env:"MAIL_FROM"`

	S3Bucket         string `env:"S3_BUCKET"`
	StorageDirectory string `env:"STORAGE_DIRECTORY" envDefault:"storage"`
}

// Parse reads and validates the configuration in environment.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if len(config.JWTSecret) < minJWTSecretBytes {
		return Config{}, fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(config.JWTSecret), minJWTSecretBytes)
	}
	if config.RateLimitPerMinute < 1 {
		return Config{}, fmt.Errorf("RATE_LIMIT_PER_MINUTE is %d, expected at least 1", config.RateLimitPerMinute)
	}
	return config, checkVariableGroups(environment)
}

// variableGroups lists the variables that are required once the first of their group is set.
var variableGroups = [][]string{
	{"ENEDIS_CLIENT_ID", "ENEDIS_CLIENT_SECRET", "ENEDIS_BASE_URL", "ENEDIS_AUTHORIZE_URL"},
	{"MQTT_URL", "MQTT_USERNAME", "MQTT_PASSWORD", "MQTT_PUBLIC_URL"},
	{"SMTP_URL", "MAIL_FROM"},
}

func checkVariableGroups(environment map[string]string) error {
	for _, group := range variableGroups {
		for _, name := range group[1:] {
			if environment[group[0]] != "" && environment[name] == "" {
				return fmt.Errorf("%s is required when %s is set", name, group[0])
			}
		}
	}
	return nil
}
