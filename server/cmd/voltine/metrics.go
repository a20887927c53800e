package main

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"net/http/pprof"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"voltine/server/internal/app"
)

// serveMetrics serves Prometheus metrics and Go profiles, without authentication, on a private address.
func serveMetrics(ctx context.Context, address string, metrics prometheus.Gatherer) error {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDR: %w", err)
	}
	gatherers := prometheus.Gatherers{metrics, prometheus.DefaultGatherer}
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(gatherers, promhttp.HandlerOpts{}))
	mux.HandleFunc("GET /debug/pprof/", pprof.Index)
	mux.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
	return app.ServeHandler(ctx, listener, mux)
}
