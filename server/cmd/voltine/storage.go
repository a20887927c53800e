package main

import (
	"context"

	"voltine/server/internal/app"
	"voltine/server/internal/config"
)

func configureStorage(context.Context, config.Config, *app.Options) error { return nil }
