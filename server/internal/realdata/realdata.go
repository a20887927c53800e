// Package realdata reads the published household load curves for the tests with the realdata build tag.
package realdata

import (
	"encoding/csv"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/calendar"
	"voltine/server/internal/energy"
	"voltine/server/internal/reading"
)

// The columns of the grid connection and of the solar panels. Any other column is a sub-meter.
const (
	ColumnImported = "kwh_imported"
	ColumnExported = "kwh_exported"
	ColumnProduced = "kwh_produced"
)

var timeZonesByCountry = map[string]string{"de": "Europe/Berlin", "fr": "Europe/Paris", "gb": "Europe/London"}

// Home is the hourly measurements of one household.
type Home struct {
	Name     string
	Location *time.Location
	// IntervalsByColumn holds each column's known hours in ascending order.
	IntervalsByColumn map[string][]reading.Interval
}

// ResolvePath joins REAL_DATA_DIRECTORY and elements. It fails the test if the variable is not set.
func ResolvePath(t testing.TB, elements ...string) string {
	t.Helper()
	directory := os.Getenv("REAL_DATA_DIRECTORY")
	require.NotEmpty(t, directory, "REAL_DATA_DIRECTORY is not set")
	return filepath.Join(directory, filepath.Join(elements...))
}

// ListHomeNames returns the names that LoadHome accepts, in alphabetical order.
func ListHomeNames(t testing.TB) []string {
	t.Helper()
	paths, err := filepath.Glob(ResolvePath(t, "homes", "*.csv"))
	require.NoError(t, err)
	require.NotEmpty(t, paths, "REAL_DATA_DIRECTORY has no homes/*.csv")
	names := make([]string, len(paths))
	for index, path := range paths {
		names[index] = strings.TrimSuffix(filepath.Base(path), ".csv")
	}
	return names
}

// LoadHome reads homes/<name>.csv: a start column in RFC 3339, then columns in kWh.
// The name starts with the home's country code.
func LoadHome(t testing.TB, name string) Home {
	t.Helper()
	content, err := os.ReadFile(ResolvePath(t, "homes", name+".csv"))
	require.NoError(t, err)
	rows, err := csv.NewReader(strings.NewReader(string(content))).ReadAll()
	require.NoError(t, err)

	country, _, _ := strings.Cut(name, "_")
	require.Contains(t, timeZonesByCountry, country)
	home := Home{name, calendar.MustLoadLocation(timeZonesByCountry[country]), map[string][]reading.Interval{}}
	for _, row := range rows[1:] {
		start, err := time.Parse(time.RFC3339, row[0])
		require.NoError(t, err)
		for index, column := range rows[0] {
			if index == 0 || row[index] == "" {
				continue
			}
			kWh, err := decimal.NewFromString(row[index])
			require.NoError(t, err)
			interval := reading.Interval{Start: start.In(home.Location), Duration: time.Hour, Energy: energy.FromKWh(kWh)}
			home.IntervalsByColumn[column] = append(home.IntervalsByColumn[column], interval)
		}
	}
	return home
}
