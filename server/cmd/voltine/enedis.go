package main

import (
	"fmt"
	"net/url"

	"voltine/server/internal/app"
	"voltine/server/internal/config"
	"voltine/server/internal/enedis"
)

func configureEnedis(settings config.Config, options *app.Options) error {
	if settings.EnedisClientID == "" {
		return nil
	}
	urlsByVariable := map[string]string{
		"ENEDIS_BASE_URL":      settings.EnedisBaseURL,
		"ENEDIS_AUTHORIZE_URL": settings.EnedisAuthorizeURL,
	}
	for name, value := range urlsByVariable {
		if parsed, err := url.Parse(value); err != nil || parsed.Host == "" {
			return fmt.Errorf("%s is %q, expected an absolute URL", name, value)
		}
	}
	options.Enedis = &enedis.Config{
		BaseURL:      settings.EnedisBaseURL,
		AuthorizeURL: settings.EnedisAuthorizeURL,
		ClientID:     settings.EnedisClientID,
		ClientSecret: settings.EnedisClientSecret,
	}
	return nil
}
