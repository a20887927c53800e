package main

import "context"

func (e *environment) setUpMessaging() error { return nil }

func (e *environment) seedBudget(context.Context, demoHome) error { return nil }
