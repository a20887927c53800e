package faulttest

import (
	"net/url"
	"os/exec"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"

	"voltine/server/internal/processtest"
)

// redisServer saves nothing, so it is empty after a restart.
type redisServer struct {
	*processtest.Process
	url    *url.URL
	client *redis.Client
}

func startRedis(t *testing.T) (server redisServer) {
	path, directory := processtest.FindExecutable(t, "redis-server", "REDIS_SERVER_PATH", nil), t.TempDir()
	server.Process = processtest.Start(t, "Ready to accept connections", func() *exec.Cmd {
		server.url = processtest.FindFreeURL(t, "redis")
		return exec.Command(path, "--bind", "127.0.0.1", "--port", server.url.Port(), "--save", "", "--dir", directory)
	})
	server.client = redis.NewClient(&redis.Options{Addr: server.url.Host})
	t.Cleanup(func() { assert.NoError(t, server.client.Close()) })
	return server
}
