// Package advice derives ways to lower the bill from a home's own figures, and words them.
package advice

import (
	"cmp"
	"slices"

	"voltine/server/internal/money"
)

const (
	minItemCount = 3
	maxItemCount = 5
	// minSaving is the monthly saving below which advice is not worth the householder's time.
	minSaving = 50 * money.Cent
)

// Item is one piece of advice, independent of any language.
type Item struct {
	// Code identifies the rule. It is stored, and is the advice's id in the API.
	Code       string     `json:"code"`
	Parameters Parameters `json:"parameters,omitzero"`
	// Saving is per month, in whole cents. It is 0 for general advice.
	Saving money.Amount `json:"savingPicoeuros,omitzero"`
}

// IsGeneral reports whether the advice rests on none of the home's figures.
func (i Item) IsGeneral() bool { return i.Saving == 0 }

// rule is advice that rests on the home's own figures.
type rule struct {
	code string
	// evaluate returns the evidence and the monthly saving, which is 0 where the rule does not apply.
	evaluate func(Input) (Parameters, money.Amount)
	message  message
}

var rules = []rule{
	alwaysOnRule,
	cheaperTariffRule,
	eveningPeakRule,
	waterHeaterRule,
	carChargingRule,
	heatingRule,
	unusualDaysRule,
	yearlyRiseRule,
	solarExportRule,
}

// GenerateItems returns all the advice that applies: the home's own by descending saving, then
// the general advice.
func GenerateItems(input Input) []Item {
	var items []Item
	for _, rule := range rules {
		if parameters, saving := rule.evaluate(input); saving >= minSaving {
			items = append(items, Item{Code: rule.code, Parameters: parameters, Saving: saving.RoundToCent()})
		}
	}
	slices.SortStableFunc(items, func(a, b Item) int { return cmp.Compare(b.Saving, a.Saving) })

	for _, rule := range generalRules {
		if rule.isApplicable == nil || rule.isApplicable(input) {
			items = append(items, Item{Code: rule.code})
		}
	}
	return items
}

// SelectItems returns the 3 to 5 items to show, in the order of items. General advice only fills up
// to three. An item in doneCodes is never displaced, so that new data does not undo the user's progress.
func SelectItems(items []Item, doneCodes []string) []Item {
	isDone := func(item Item) bool { return slices.Contains(doneCodes, item.Code) }
	selectedCount := 0
	for _, item := range items {
		if isDone(item) {
			selectedCount++
		}
	}

	var selected []Item
	for _, item := range items {
		switch {
		case isDone(item):
			selected = append(selected, item)
		case selectedCount < minItemCount, selectedCount < maxItemCount && !item.IsGeneral():
			selected = append(selected, item)
			selectedCount++
		}
	}
	return selected[:min(len(selected), maxItemCount)]
}
