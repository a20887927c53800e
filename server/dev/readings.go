package main

import "context"

func (e *environment) setUpReadings() {}

func (e *environment) seedReadings(context.Context, demoHome) error { return nil }
