package device

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/database"
	"voltine/server/internal/gateway"
	"voltine/server/internal/meterindex"
)

func TestRetainedMessageOnlyUpdatesTheState(t *testing.T) {
	change := deviceChange{added: &database.Device{}}

	change.applyUpdate(gateway.Update{State: gateway.State{On: new(true)}, Index: &meterindex.Index{Total: 1}}, true)

	assert.Equal(t, deviceChange{added: change.added, current: reportedStatus{state: gateway.State{On: new(true)}}}, change)
}

func TestRejectionFailsOnlyTheCommandThatItNames(t *testing.T) {
	var commands pendingCommands
	deviceID := uuid.New()
	rejected := commands.addCommand(deviceID, gateway.NewSwitchCommand(true))
	other := commands.addCommand(deviceID, gateway.NewSwitchCommand(true))

	commands.resolveCommands(answer{DeviceID: deviceID, CommandID: rejected.id, IsRejection: true})

	require.Len(t, rejected.result, 1)
	assert.ErrorIs(t, <-rejected.result, ErrCommandNotConfirmed)
	assert.Empty(t, other.result)
}
