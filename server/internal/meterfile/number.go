package meterfile

import (
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"
)

// maxPowerWatts is twice the highest household subscription, 36 kVA.
const maxPowerWatts = 72_000

var missingValueMarkers = []string{"", "-", "na", "n/a", "#n/a", "nan", "null"}

// ambiguousNumberPattern matches 1,284 and 1.284, whose separator marks either decimals or thousands.
var ambiguousNumberPattern = regexp.MustCompile(`^[1-9]\d?[.,]\d{3}$`)

// unit describes the values of a column.
type unit struct {
	// factor converts a value to watts or watt-hours.
	factor float64
	// maxValue is in watts or watt-hours.
	maxValue float64
}

var (
	watts         = unit{factor: 1, maxValue: maxPowerWatts}
	kilowatts     = unit{factor: 1000, maxValue: maxPowerWatts}
	wattHours     = unit{factor: 1, maxValue: 24 * maxPowerWatts}
	kilowattHours = unit{factor: 1000, maxValue: 24 * maxPowerWatts}

	powerUnits = map[string]unit{"w": watts, "kw": kilowatts}
)

// findUnit returns the entry of units for symbol, in any letter case.
func (t *table) findUnit(units map[string]unit, symbol string) (unit, error) {
	found, isKnown := units[strings.ToLower(symbol)]
	if !isKnown {
		return unit{}, newRowError(ErrUnsupportedUnit, t.line, symbol)
	}
	return found, nil
}

// readValue returns a cell of the current row in watts or watt-hours, or NaN if it marks a missing value.
func (t *table) readValue(column int, valueUnit unit) (float64, error) {
	text := t.getCell(column)
	if slices.Contains(missingValueMarkers, strings.ToLower(text)) {
		return math.NaN(), nil
	}
	// An unquoted decimal comma moves the decimals into a column without a header.
	if t.isCommaSeparated && t.getCell(column+1) != "" && getTrimmedCell(t.header, column+1) == "" {
		return 0, newRowError(ErrAmbiguousNumber, t.line, text+","+t.getCell(column+1))
	}
	// In kW and kWh, only the decimal reading is plausible.
	if valueUnit.factor == 1 && len(text) >= len("1,284") && ambiguousNumberPattern.MatchString(text) {
		return 0, newRowError(ErrAmbiguousNumber, t.line, text)
	}
	value, err := parseNumber(text)
	if err != nil {
		return 0, newRowError(ErrInvalidNumber, t.line, text)
	}
	if value *= valueUnit.factor; value < 0 || value > valueUnit.maxValue {
		return 0, newRowError(ErrValueOutOfRange, t.line, text)
	}
	return value, nil
}

// parseNumber accepts a decimal comma or point. Spaces, and the other mark when it comes first, separate thousands.
func parseNumber(text string) (float64, error) {
	if integer, err := strconv.Atoi(text); err == nil {
		return float64(integer), nil
	}
	thousandsSeparator := ','
	if strings.LastIndexByte(text, ',') > strings.LastIndexByte(text, '.') {
		thousandsSeparator = '.'
	}
	return strconv.ParseFloat(strings.Map(func(character rune) rune {
		switch {
		// A no-break space in Windows-1252 decodes as the replacement character.
		case character == thousandsSeparator, unicode.IsSpace(character), character == unicode.ReplacementChar:
			return -1
		case character == ',':
			return '.'
		default:
			return character
		}
	}, text), 64)
}

// findHeaderUnit returns "kW" for a header cell such as "Valeur (en kW)", or "" if the cell names no unit.
func (t *table) findHeaderUnit(column int) string {
	_, parenthesis, _ := strings.Cut(t.header[column], "(")
	words := strings.FieldsFunc(parenthesis, func(character rune) bool { return !unicode.IsLetter(character) })
	if len(words) == 0 {
		return ""
	}
	return words[len(words)-1]
}
