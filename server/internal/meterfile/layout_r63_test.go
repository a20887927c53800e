package meterfile_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

var (
	// autumnIntervals end at 02:00, 02:30, 02:00 and 02:30 on Paris clocks, with 200, 400, 600 and 800 W.
	autumnIntervals = []string{"10-25T23:30Z 30 0.1", "10-26T00:00Z 30 0.2", "10-26T00:30Z 30 0.3", "10-26T01:00Z 30 0.4"}
	// springIntervals end at 01:30 and 03:00 on Paris clocks, with 200 and 400 W.
	springIntervals = []string{"03-30T00:00Z 30 0.1", "03-30T00:30Z 30 0.2"}
)

func TestR63UsesTheStepOfEachRow(t *testing.T) {
	file := mustParse(t, buildR63CSV("2025-01-20 11:00:00;600;PT60M", "2025-01-20 11:10:00;600;PT10M"))

	assert.Equal(t, []string{"01-20T09:00Z 60 0.6", "01-20T10:00Z 10 0.1"}, formatIntervals(file.Imported))
}

func TestR63ResolvesTheAutumnHourByRowOrder(t *testing.T) {
	file := mustParse(t, buildR63CSV(
		"2025-10-26 02:00:00;200;PT30M", "2025-10-26 02:30:00;400;PT30M",
		"2025-10-26 02:00:00;600;PT30M", "2025-10-26 02:30:00;800;PT30M"))

	assert.Equal(t, autumnIntervals, formatIntervals(file.Imported))
}

func TestR63HasNoGapAtTheSpringChange(t *testing.T) {
	file := mustParse(t, buildR63CSV("2025-03-30 01:30:00;200;PT30M", "2025-03-30 03:00:00;400;PT30M"))

	assert.Equal(t, springIntervals, formatIntervals(file.Imported))
}

func TestR63SeparatesDirectionsByRow(t *testing.T) {
	content := buildR63CSV("2025-01-20 11:00:00;200;PT30M", "2025-01-20 11:00:00;400;PT30M")

	file := mustParse(t, strings.Replace(content, "CONS", "PROD", 1))

	assert.Equal(t, []string{"01-20T09:30Z 30 0.1"}, formatIntervals(file.Exported))
	assert.Equal(t, []string{"01-20T09:30Z 30 0.2"}, formatIntervals(file.Imported))
}

func TestR63SkipsVoltageRows(t *testing.T) {
	content := buildR63CSV("2025-01-20 11:00:00;230;PT30M", "2025-01-20 11:00:00;400;PT30M")

	file := mustParse(t, strings.Replace(content, "PA;CONS;BRUT;W", "E;CONS;BRUT;V", 1))

	assert.Equal(t, []string{"01-20T09:30Z 30 0.2"}, formatIntervals(file.Imported))
	assert.Equal(t, 1, file.SkippedRowCount)
}
