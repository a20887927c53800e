package main

import (
	"voltine/server/internal/app"
	"voltine/server/internal/config"
)

func configureMessaging(config.Config, *app.Options) error { return nil }
