package main

import "context"

func (e *environment) setUpSchedules() {}

func (e *environment) seedSchedules(context.Context, demoHome) error { return nil }
