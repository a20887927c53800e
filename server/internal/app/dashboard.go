package app

func (a *App) wireDashboard() {}
