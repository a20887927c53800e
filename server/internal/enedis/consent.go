package enedis

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"

	"voltine/server/internal/calendar"
)

// Consent is a holder's permission to read one meter.
type Consent struct {
	// StartDate is the day in Paris on which the newest of its services began.
	StartDate      calendar.Date
	IncludesExport bool
}

// BuildAuthorizationURL returns the page on which a holder gives a three-year consent.
// Enedis then redirects to the URL registered on DataHub, with state and autorisation_id.
func (c *Client) BuildAuthorizationURL(state string) string {
	query := url.Values{"client_id": {c.config.ClientID}, "state": {state}, "duration": {"P3Y"}, "response_type": {"code"}}
	return c.config.AuthorizeURL + "?" + query.Encode()
}

// FindConsent returns the current consent that authorizationID holds for meterRef, or nil if there is none.
func (c *Client) FindConsent(ctx context.Context, authorizationID int64, meterRef string) (*Consent, error) {
	var response struct {
		ServiceCount *int `json:"nbTotalServices"`
		Services     []struct {
			MeterRef  string        `json:"pointId"`
			State     string        `json:"etatCode"`
			StartDate calendar.Date `json:"dateDebut"`
			IsExport  bool          `json:"injection"`
		} `json:"serviceSouscrit"`
	}
	body := fmt.Appendf(nil, `{"autorisationId":%d,"comptage":false}`, authorizationID)
	err := c.callAPI(ctx, http.MethodPost, "/subscribed_services/v1/", body, &response)
	if err == nil && response.ServiceCount == nil && response.Services == nil {
		err = fmt.Errorf("%w: nbTotalServices and serviceSouscrit are missing", ErrMalformedResponse)
	}
	if err != nil && !errors.Is(err, ErrNoData) {
		return nil, fmt.Errorf("list subscribed services: %w", err)
	}

	var consent *Consent
	for _, service := range response.Services {
		if service.MeterRef != meterRef || (service.State != "ACTIF" && service.State != "DEMANDE") {
			continue
		}
		if consent == nil {
			consent = &Consent{}
		}
		consent.StartDate = max(consent.StartDate, service.StartDate)
		consent.IncludesExport = consent.IncludesExport || service.IsExport
	}
	return consent, nil
}
