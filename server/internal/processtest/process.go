// Package processtest starts, suspends and kills the server processes that a test owns.
package processtest

import (
	"net"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	// waitTimeout bounds a start and an exit. It is long for the sake of slow machines.
	waitTimeout       = time.Minute
	pollInterval      = 5 * time.Millisecond
	startAttemptCount = 5
)

// Process is a child process that ends with its test.
type Process struct {
	t         testing.TB
	readyText string
	logPath   string
	command   *exec.Cmd
	// exited is closed once command has exited.
	exited chan struct{}
}

// Start runs the result of buildCommand and waits for readyText in its output.
// If it exits first, buildCommand is called again, because another process can take a port that was free.
func Start(t testing.TB, readyText string, buildCommand func() *exec.Cmd) *Process {
	t.Helper()
	p := &Process{t: t, readyText: readyText, logPath: filepath.Join(t.TempDir(), "output.log")}
	t.Cleanup(p.Stop)
	for attemptCount := 1; !p.startCommand(buildCommand()); attemptCount++ {
		require.Less(t, attemptCount, startAttemptCount, "%s exited: %s", p.command.Path, p.ReadOutput())
	}
	return p
}

// Restart kills the process if it runs, and runs the same command again.
func (p *Process) Restart() {
	p.t.Helper()
	p.Stop()
	previous := p.command
	command := exec.Command(previous.Path, previous.Args[1:]...)
	command.Dir, command.Env, command.SysProcAttr = previous.Dir, previous.Env, previous.SysProcAttr
	require.True(p.t, p.startCommand(command), "%s exited: %s", command.Path, p.ReadOutput())
}

// Stop kills the process if it runs.
func (p *Process) Stop() {
	if p.command != nil {
		p.SendSignal(syscall.SIGKILL)
		p.WaitForExit()
	}
}

// Pause suspends the process. Its sockets stay open.
func (p *Process) Pause() {
	p.SendSignal(syscall.SIGSTOP)
	_, err := syscall.Wait4(p.command.Process.Pid, nil, syscall.WUNTRACED, nil)
	require.NoError(p.t, err)
}

// Resume continues a paused process.
func (p *Process) Resume() { p.SendSignal(syscall.SIGCONT) }

// SendSignal does nothing once the process has exited.
func (p *Process) SendSignal(signal syscall.Signal) {
	if err := p.command.Process.Signal(signal); err != nil {
		require.ErrorIs(p.t, err, os.ErrProcessDone)
	}
}

// WaitForExit returns the exit code, which is -1 after an unhandled signal.
func (p *Process) WaitForExit() int {
	p.t.Helper()
	select {
	case <-p.exited:
	case <-time.After(waitTimeout):
		p.t.Fatalf("%s still runs after %s", p.command.Path, waitTimeout)
	}
	return p.command.ProcessState.ExitCode()
}

// ReadOutput returns the standard output and error since the last start.
func (p *Process) ReadOutput() string {
	content, err := os.ReadFile(p.logPath)
	require.NoError(p.t, err)
	return string(content)
}

// startCommand reports whether command became ready before it exited.
func (p *Process) startCommand(command *exec.Cmd) bool {
	logFile, err := os.Create(p.logPath)
	require.NoError(p.t, err)
	defer logFile.Close()
	command.Stdout, command.Stderr = logFile, logFile
	require.NoError(p.t, command.Start())
	exited := make(chan struct{})
	p.command, p.exited = command, exited
	go func() {
		_ = command.Wait() // WaitForExit reports the exit code.
		close(exited)
	}()

	for timeout := time.After(waitTimeout); !strings.Contains(p.ReadOutput(), p.readyText); {
		select {
		case <-exited:
			return false
		case <-timeout:
			p.t.Fatalf("%s is not ready after %s: %s", command.Path, waitTimeout, p.ReadOutput())
		case <-time.After(pollInterval):
		}
	}
	return true
}

// RunCommand requires that command succeeds.
func RunCommand(t testing.TB, command *exec.Cmd) {
	t.Helper()
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s: %s", command.Path, output)
}

// FindFreeURL returns a URL with a loopback port on which nothing listens.
func FindFreeURL(t testing.TB, scheme string) *url.URL {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	return &url.URL{Scheme: scheme, Host: listener.Addr().String()}
}
