package app

import (
	"voltine/server/internal/account"
	"voltine/server/internal/home"
	"voltine/server/internal/httpapi"
)

// AccountOptions holds the outside services of accounts.
type AccountOptions struct{}

// AccountServices holds the services around accounts.
type AccountServices struct{}

func (a *App) wireAccounts() {
	a.Accounts = account.NewService(a.Store, a.limiter, a.options.Clock, a.options.JWTSecret, a.options.PasswordHashCost)
	a.Homes = home.NewService(a.Store)
	a.Jobs.Register(a.Accounts.NewSessionExpiryJob())
	a.handlers.AccountHandler = httpapi.AccountHandler{Accounts: a.Accounts}
	a.handlers.HomeHandler = httpapi.HomeHandler{Homes: a.Homes}
}
