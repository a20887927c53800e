package main

import (
	"voltine/server/internal/app"
	"voltine/server/internal/config"
	"voltine/server/internal/gateway/broker"
)

func configureBroker(settings config.Config, options *app.Options) error {
	if settings.MQTTURL == "" {
		return nil
	}
	brokerSettings, err := broker.ParseSettings(settings.MQTTURL, settings.MQTTUsername, settings.MQTTPassword)
	if err != nil {
		return err
	}
	options.Broker = broker.NewClient(brokerSettings, options.Logger)
	options.BrokerPublicURL = settings.MQTTPublicURL
	return nil
}
