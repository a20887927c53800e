package budget

import (
	"slices"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/database"
)

// alertChanges is the difference between the stored alerts and the current breaches.
type alertChanges struct {
	// breaches are new, or have figures that differ from the stored ones.
	breaches []breach
	// clearedIDs are the alerts that are no longer true.
	clearedIDs []uuid.UUID
	pushKeys   []alertKey
}

// computeAlertChanges pushes an alert only at the moment it becomes true, and never twice.
func computeAlertChanges(alerts []database.Alert, breaches []breach, mode deliveryMode) alertChanges {
	var changes alertChanges
	alertsByKey := make(map[alertKey]database.Alert, len(alerts))
	for _, alert := range alerts {
		key := alertKey{api.AlertKind(alert.Kind), alert.PeriodKey}
		alertsByKey[key] = alert
		if alert.IsBreached && !containsKey(breaches, key) {
			changes.clearedIDs = append(changes.clearedIDs, alert.ID)
		}
	}
	for _, current := range breaches {
		if !current.isStoredAs(alertsByKey[current.alertKey]) {
			changes.breaches = append(changes.breaches, current)
		}
	}
	if mode == deliverWithPush {
		changes.pushKeys = selectPushes(breaches, func(key alertKey) bool {
			return !alertsByKey[key].IsBreached && !alertsByKey[key].IsPushed
		})
	}
	return changes
}

func (b breach) isStoredAs(alert database.Alert) bool {
	return alert.IsBreached && alert.ValueKwh.Equal(b.energy.KWh()) && alert.ValueEur.Equal(b.cost.Euros()) &&
		alert.LimitValue.Equal(b.limit)
}

func containsKey(breaches []breach, key alertKey) bool {
	return slices.ContainsFunc(breaches, func(b breach) bool { return b.alertKey == key })
}
