package device

import (
	"context"
	"math"
	"math/rand/v2"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"voltine/server/internal/event"
	"voltine/server/internal/gateway"
)

// deviceAnswered goes from the replica that subscribes to the broker to the one that waits.
const deviceAnswered event.Topic[answer] = "device_answered"

// answer is a live message from a device, which can acknowledge a command.
type answer struct {
	DeviceID uuid.UUID
	State    gateway.State
	// CommandID is 0 where the message names no command.
	CommandID   int32
	IsRejection bool
}

type pendingCommand struct {
	id      int32
	command gateway.Command
	result  chan error
}

// pendingCommands holds the commands for which this replica waits.
type pendingCommands struct {
	mutex      sync.Mutex
	byDeviceID map[uuid.UUID][]*pendingCommand
}

func (p *pendingCommands) addCommand(deviceID uuid.UUID, command gateway.Command) *pendingCommand {
	pending := &pendingCommand{id: 1 + rand.Int32N(math.MaxInt32), command: command, result: make(chan error, 1)}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.byDeviceID == nil {
		p.byDeviceID = map[uuid.UUID][]*pendingCommand{}
	}
	p.byDeviceID[deviceID] = append(p.byDeviceID[deviceID], pending)
	return pending
}

func (p *pendingCommands) removeCommand(deviceID uuid.UUID, pending *pendingCommand) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.byDeviceID[deviceID] = slices.DeleteFunc(p.byDeviceID[deviceID], func(other *pendingCommand) bool { return other == pending })
	if len(p.byDeviceID[deviceID]) == 0 {
		delete(p.byDeviceID, deviceID)
	}
}

func (p *pendingCommands) resolveCommands(received answer) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, pending := range p.byDeviceID[received.DeviceID] {
		namesCommand := received.CommandID == pending.id
		if namesCommand && received.IsRejection {
			pending.setResult(ErrCommandNotConfirmed)
		} else if (namesCommand || received.CommandID == 0) && pending.command.IsSatisfiedBy(received.State) {
			pending.setResult(nil)
		}
	}
}

// setResult keeps the first result.
func (c *pendingCommand) setResult(err error) {
	select {
	case c.result <- err:
	default:
	}
}

func (c *pendingCommand) awaitResult(ctx context.Context, timeout <-chan time.Time) error {
	select {
	case err := <-c.result:
		return err
	case <-timeout:
		return ErrCommandNotConfirmed
	case <-ctx.Done():
		return ctx.Err()
	}
}
