package main

func (e *environment) setUpEnedis() error { return nil }
