package enedis

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"time"
)

const tokenExpiryMargin = time.Minute

// accessToken is the application's token. One token serves every meter.
type accessToken struct {
	value     string
	expiresAt time.Time
}

// getToken holds no lock during the request, so a hanging one blocks no other caller.
func (c *Client) getToken(ctx context.Context) (string, error) {
	token := c.token.Load()
	if token == nil || time.Until(token.expiresAt) < tokenExpiryMargin {
		var err error
		if token, err = c.fetchToken(ctx); err != nil {
			return "", fmt.Errorf("fetch access token: %w", err)
		}
		c.token.Store(token)
	}
	return token.value, nil
}

func (c *Client) fetchToken(ctx context.Context) (*accessToken, error) {
	form := strings.NewReader("grant_type=client_credentials")
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.config.BaseURL+"/oauth2/v3/token", form)
	if err != nil {
		return nil, fmt.Errorf("build request: %w", err)
	}
	request.SetBasicAuth(c.config.ClientID, c.config.ClientSecret)
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")

	var response struct {
		AccessToken string `json:"access_token"`
		// ExpiresIn is a string in the schema and a number in practice. json.Number accepts both.
		ExpiresIn json.Number `json:"expires_in"`
	}
	if err := c.sendRequest(request, &response); err != nil {
		return nil, err
	}
	seconds, err := response.ExpiresIn.Int64()
	if err != nil || response.AccessToken == "" {
		return nil, fmt.Errorf("%w: access_token or expires_in is missing", ErrMalformedResponse)
	}
	return &accessToken{value: response.AccessToken, expiresAt: time.Now().Add(time.Duration(seconds) * time.Second)}, nil
}
