package main

import "context"

func (e *environment) setUpDevices() error { return nil }

func (e *environment) seedDevices(context.Context, demoHome) error { return nil }
