package faulttest

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/gorilla/websocket"

	"voltine/server/internal/apitest"
	"voltine/server/internal/processtest"
)

const jwtSecretVariable = "JWT_SECRET=test-only-secret-of-at-least-32-bytes"

var (
	binaryPath     string
	addressPattern = regexp.MustCompile(`"msg":"listening","address":"([^"]+)"`)
)

func TestMain(m *testing.M) { os.Exit(buildBinaryAndRunTests(m)) }

func buildBinaryAndRunTests(m *testing.M) int {
	directory, err := os.MkdirTemp("", "voltine-binary-")
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		return 1
	}
	defer os.RemoveAll(directory)
	binaryPath = filepath.Join(directory, "voltine")
	output, err := exec.Command("go", "build", "-buildvcs=false", "-o", binaryPath, "voltine/server/cmd/voltine").CombinedOutput()
	if err != nil {
		fmt.Fprintf(os.Stderr, "build cmd/voltine: %v\n%s", err, output)
		return 1
	}
	return m.Run()
}

// replica is one `voltine serve` process. Its client has no token.
type replica struct {
	*processtest.Process
	*apitest.Client
}

// startBinary runs the server in an empty directory, with no other variable than environment and a free HTTP_ADDR.
func startBinary(t *testing.T, environment ...string) replica {
	t.Helper()
	directory := t.TempDir()
	process := processtest.Start(t, `"publicUrl"`, func() *exec.Cmd {
		command := exec.Command(binaryPath, "serve")
		command.Dir, command.Env = directory, append([]string{"HTTP_ADDR=127.0.0.1:0"}, environment...)
		return command
	})
	t.Cleanup(func() {
		if t.Failed() {
			t.Logf("server output:\n%s", process.ReadOutput())
		}
	})
	address := addressPattern.FindStringSubmatch(process.ReadOutput())[1]
	return replica{Process: process, Client: &apitest.Client{T: t, BaseURL: "http://" + address}}
}

// waitForListener returns once the replica accepts sockets, which needs its LISTEN connection.
func (r replica) waitForListener() {
	r.T.Helper()
	apitest.WaitUntil(r.T, func() bool {
		connection, _, err := websocket.DefaultDialer.DialContext(r.T.Context(), r.GetSocketURL(), nil)
		return err == nil && connection.Close() == nil
	})
}

// signUpWithThreshold creates a home with a daily threshold of 10 kWh and one phone.
func (r replica) signUpWithThreshold() *apitest.User {
	r.T.Helper()
	user := r.SignUp()
	user.SaveHome(apitest.NewHomeInput())
	user.SaveTariff(apitest.NewBaseTariffInput())
	user.SaveThreshold("10")
	user.SavePushToken(user.ID.String())
	return user
}

func waitForStatus(client *apitest.Client, path string, expectedStatus int) {
	client.T.Helper()
	apitest.WaitUntil(client.T, func() bool { return client.Get(path).Status == expectedStatus })
}
