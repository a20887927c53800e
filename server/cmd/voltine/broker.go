package main

import (
	"voltine/server/internal/app"
	"voltine/server/internal/config"
)

func configureBroker(config.Config, *app.Options) error { return nil }
