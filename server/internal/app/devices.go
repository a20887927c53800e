package app

// DeviceOptions holds the outside services of the feature.
type DeviceOptions struct{}

// DeviceServices holds the services of the feature.
type DeviceServices struct{}

func (a *App) wireDevices() {}
