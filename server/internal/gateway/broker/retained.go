package broker

import (
	"context"
	"crypto/rand"
	"fmt"

	"github.com/eclipse/paho.golang/autopaho"
	"github.com/eclipse/paho.golang/paho"

	"voltine/server/internal/gateway"
)

// clearRetainedMessages repeats until a listing is empty, because the broker's queue limit can
// shorten a listing.
func (c *Client) clearRetainedMessages(ctx context.Context, connection *autopaho.ConnectionManager, username string) error {
	for {
		topics, err := c.listRetainedTopics(ctx, connection, username)
		if err != nil {
			return fmt.Errorf("list retained topics of %s: %w", username, err)
		}
		if len(topics) == 0 {
			return nil
		}
		for _, topic := range topics {
			if err := publishPacket(ctx, connection, &paho.Publish{Topic: topic, Retain: true}); err != nil {
				return err
			}
		}
	}
}

// listRetainedTopics subscribes to the user's prefix. MQTT does not signal the last retained
// message, so it publishes a marker, which the broker delivers after them.
func (c *Client) listRetainedTopics(
	ctx context.Context, connection *autopaho.ConnectionManager, username string,
) ([]string, error) {
	filter := formatTopicFilter(username)
	markerTopic := gateway.Message{Username: username, Topic: rand.Text()}.FormatFullTopic()
	var topics []string
	err := c.exchangeMessages(ctx,
		func() error {
			if err := subscribeToFilter(ctx, connection, filter); err != nil {
				return err
			}
			return publishPacket(ctx, connection, &paho.Publish{Topic: markerTopic})
		},
		func(packet *paho.Publish) bool {
			if packet.Retain {
				topics = append(topics, packet.Topic)
			}
			return packet.Topic == markerTopic
		})
	if err != nil {
		return nil, err
	}
	_, err = connection.Unsubscribe(ctx, &paho.Unsubscribe{Topics: []string{filter}})
	return topics, err
}
