package app

import (
	"voltine/server/internal/budget"
	"voltine/server/internal/httpapi"
	"voltine/server/internal/notification"
)

// AlertOptions holds the outside services of alerts.
type AlertOptions struct {
	PushRelay *notification.Relay
}

// AlertServices holds the services around alerts.
type AlertServices struct {
	Budgets *budget.Service
}

func (a *App) wireAlerts() {
	a.Budgets = budget.NewService(a.Store, a.Readings, a.options.Clock)
	a.Readings.AddListener(a.Budgets.HandleReadingChange)
	a.Jobs.Register(a.Budgets.NewDailyJob())
	a.handlers.BudgetHandler = httpapi.BudgetHandler{Budgets: a.Budgets}

	notifications := notification.NewService(a.Store, a.options.PushRelay, a.options.Clock, a.options.Logger)
	if a.options.PushRelay != nil {
		a.features.Push = true
		a.Budgets.AddPushListener(notifications.QueuePush)
		a.Jobs.Register(notifications.NewDeliveryJob())
	}
	hub := notification.NewHub(a.Accounts, a.Events)
	a.workers = append(a.workers, hub.Run)
	a.handlers.NotificationHandler = httpapi.NotificationHandler{Notifications: notifications, Hub: hub}
}
