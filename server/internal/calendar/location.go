package calendar

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The binary must run on hosts without a zoneinfo directory.
)

// locationsByName caches time.LoadLocation, which parses a file on every call.
var locationsByName sync.Map

// LoadLocation returns the IANA time zone with the given name.
func LoadLocation(name string) (*time.Location, error) {
	if cached, found := locationsByName.Load(name); found {
		return cached.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", name, err)
	}
	locationsByName.Store(name, location)
	return location, nil
}

// MustLoadLocation is LoadLocation for literals. It panics on an unknown name.
func MustLoadLocation(name string) *time.Location {
	location, err := LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}

// Paris is the time zone of mainland France.
var Paris = MustLoadLocation("Europe/Paris")
