package main

import "context"

func (e *environment) setUpAnalysis() {}

func (e *environment) seedAnalysis(context.Context, demoHome) error { return nil }
