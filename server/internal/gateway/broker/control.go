package broker

import (
	"context"
	"crypto/rand"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/eclipse/paho.golang/autopaho"
	"github.com/eclipse/paho.golang/paho"

	"voltine/server/internal/gateway"
)

const (
	controlTopic         = "$CONTROL/dynamic-security/v1"
	controlResponseTopic = controlTopic + "/response"
	serverRoleName       = "voltine-server"
)

type controlCommand struct {
	Command         string        `json:"command"`
	CorrelationData string        `json:"correlationData"`
	Username        string        `json:"username,omitempty"`
	Password        string        `json:"password,omitempty"`
	RoleName        string        `json:"rolename,omitempty"`
	Roles           []controlRole `json:"roles,omitempty"`
	ACLs            []controlACL  `json:"acls,omitempty"`
	// acceptedError is the error that means that the command has already taken effect.
	acceptedError string
}

type controlRole struct {
	Name string `json:"rolename"`
}

type controlACL struct {
	Type  string `json:"acltype"`
	Topic string `json:"topic,omitempty"`
	Allow bool   `json:"allow"`
}

type controlResponse struct {
	CorrelationData string `json:"correlationData"`
	Error           string `json:"error"`
	Data            struct {
		Client struct {
			Roles []controlRole `json:"roles"`
		} `json:"client"`
	} `json:"data"`
}

// CreateCredential adds a broker user that may use only the topics under its own prefix.
func (c *Client) CreateCredential(ctx context.Context, username, password string) error {
	return c.runAdministration(ctx, func(ctx context.Context, connection *autopaho.ConnectionManager) error {
		return c.sendCommands(ctx, connection,
			newCreateRoleCommand(username, formatTopicFilter(username)),
			controlCommand{Command: "createClient", Username: username, Password: password, Roles: []controlRole{{username}}},
		)
	})
}

// RevokeCredential disconnects and deletes a broker user, and clears its retained messages.
// It is idempotent.
func (c *Client) RevokeCredential(ctx context.Context, username string) error {
	return c.runAdministration(ctx, func(ctx context.Context, connection *autopaho.ConnectionManager) error {
		err := c.sendCommands(ctx, connection,
			controlCommand{Command: "deleteClient", Username: username, acceptedError: "Client not found"},
			controlCommand{Command: "deleteRole", RoleName: username, acceptedError: "Role not found"},
		)
		if err != nil {
			return err
		}
		return c.clearRetainedMessages(ctx, connection, username)
	})
}

func (c *Client) runAdministration(ctx context.Context, administer sessionFunc) error {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	connection, err := c.awaitConnection(ctx)
	if err != nil {
		return err
	}
	return administer(ctx, connection)
}

// grantServerRole lets the administrator account, which initially cannot, publish to devices.
func (c *Client) grantServerRole(ctx context.Context, connection *autopaho.ConnectionManager) error {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	if err := subscribeToFilter(ctx, connection, controlResponseTopic); err != nil {
		return err
	}
	account, err := c.sendCommand(ctx, connection, controlCommand{Command: "getClient", Username: c.settings.Username})
	if err != nil || slices.Contains(account.Data.Client.Roles, controlRole{serverRoleName}) {
		return err
	}
	// The last command disconnects the account without a response. The next session finds the role.
	return c.sendCommands(ctx, connection,
		controlCommand{Command: "setDefaultACLAccess", ACLs: []controlACL{{Type: "publishClientReceive", Allow: false}}},
		newCreateRoleCommand(serverRoleName, allConnectionsFilter),
		controlCommand{Command: "addClientRole", Username: c.settings.Username, RoleName: serverRoleName},
	)
}

func formatTopicFilter(username string) string { return gateway.FormatTopicPrefix(username) + "/#" }

func newCreateRoleCommand(roleName, topicFilter string) controlCommand {
	command := controlCommand{Command: "createRole", RoleName: roleName, acceptedError: "Role already exists"}
	for _, aclType := range []string{"publishClientSend", "publishClientReceive", "subscribePattern", "unsubscribePattern"} {
		command.ACLs = append(command.ACLs, controlACL{Type: aclType, Topic: topicFilter, Allow: true})
	}
	return command
}

func (c *Client) sendCommands(ctx context.Context, connection *autopaho.ConnectionManager, commands ...controlCommand) error {
	for _, command := range commands {
		if _, err := c.sendCommand(ctx, connection, command); err != nil {
			return err
		}
	}
	return nil
}

func (c *Client) sendCommand(
	ctx context.Context, connection *autopaho.ConnectionManager, command controlCommand,
) (controlResponse, error) {
	command.CorrelationData = rand.Text()
	payload, err := json.Marshal(map[string][]controlCommand{"commands": {command}})
	if err != nil {
		return controlResponse{}, fmt.Errorf("encode broker command %s: %w", command.Command, err)
	}
	var reply struct {
		Responses [1]controlResponse `json:"responses"`
	}
	err = c.exchangeMessages(ctx,
		func() error {
			return publishPacket(ctx, connection, &paho.Publish{Topic: controlTopic, Payload: payload})
		},
		func(packet *paho.Publish) bool {
			// Every replica receives every response.
			reply.Responses[0] = controlResponse{}
			return packet.Topic == controlResponseTopic && json.Unmarshal(packet.Payload, &reply) == nil &&
				reply.Responses[0].CorrelationData == command.CorrelationData
		})
	if err != nil {
		return controlResponse{}, fmt.Errorf("send broker command %s: %w", command.Command, err)
	}
	response := reply.Responses[0]
	if response.Error != "" && response.Error != command.acceptedError {
		return controlResponse{}, fmt.Errorf("broker command %s failed: %s", command.Command, response.Error)
	}
	return response, nil
}

// exchangeMessages calls send, then passes received messages to receive until it returns true.
// After an error, receive may still be running.
func (c *Client) exchangeMessages(ctx context.Context, send func() error, receive func(*paho.Publish) bool) error {
	if err := c.controlLock.Acquire(ctx, 1); err != nil {
		return err
	}
	defer c.controlLock.Release(1)

	done := make(chan struct{})
	isDone := false // Handlers run one at a time.
	handle := func(packet *paho.Publish) {
		if !isDone && receive(packet) {
			isDone = true
			close(done)
		}
	}
	c.controlHandler.Store(&handle)
	defer c.controlHandler.Store(nil)

	if err := send(); err != nil {
		return err
	}
	select {
	case <-done:
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}

func (c *Client) handleControlMessage(packet *paho.Publish) {
	if handle := c.controlHandler.Load(); handle != nil {
		(*handle)(packet)
	}
}
