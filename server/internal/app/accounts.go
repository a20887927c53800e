package app

import (
	"voltine/server/internal/account"
	"voltine/server/internal/export"
	"voltine/server/internal/home"
	"voltine/server/internal/httpapi"
	"voltine/server/internal/mail"
)

// AccountOptions holds the outside services of accounts.
type AccountOptions struct {
	MailSender  *mail.Sender
	ExportFiles export.FileStore
}

// AccountServices holds the services around accounts.
type AccountServices struct {
	Exports *export.Service
}

func (a *App) wireAccounts() {
	a.Accounts = account.NewService(a.Store, a.limiter, a.options.Clock, a.options.JWTSecret, a.options.PasswordHashCost)
	a.Homes = home.NewService(a.Store)
	a.Jobs.Register(a.Accounts.NewSessionExpiryJob())
	a.Jobs.Register(a.Accounts.NewPurgeJob())
	a.handlers.AccountHandler = httpapi.AccountHandler{Accounts: a.Accounts}
	a.handlers.HomeHandler = httpapi.HomeHandler{Homes: a.Homes}
	a.wirePasswords()
	a.wirePersonalData()
}

func (a *App) wirePasswords() {
	resets := account.NewResetService(a.Accounts, a.options.MailSender)
	if a.options.MailSender != nil {
		a.features.PasswordReset = true
		a.Jobs.Register(resets.NewMailJob())
	}
	a.handlers.PasswordHandler = httpapi.PasswordHandler{Accounts: a.Accounts, Resets: resets}
}

func (a *App) wirePersonalData() {
	a.Exports = &export.Service{
		Store:       a.Store,
		Accounts:    a.Accounts,
		Limiter:     a.limiter,
		Clock:       a.options.Clock,
		Files:       a.options.ExportFiles,
		HomeEntries: a.listExportEntries(),
	}
	if a.options.ExportFiles != nil {
		a.features.DataExport = true
		a.Jobs.Register(a.Exports.NewExpiryJob())
	}
	a.handlers.PersonalDataHandler = httpapi.PersonalDataHandler{Accounts: a.Accounts, Exports: a.Exports}
}
