package meter

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/apperror"
	"voltine/server/internal/database"
	"voltine/server/internal/ratelimit"
)

var (
	meterRefPattern = regexp.MustCompile(`^\d{14}$`)

	// An attempt allows one guess of an autorisation_id. The meter's limit is the larger,
	// so that one account cannot lock the holder out.
	accountAttemptLimit = ratelimit.Limit{Burst: 5, Rate: 1, Period: time.Hour}
	meterAttemptLimit   = ratelimit.Limit{Burst: 10, Rate: 2, Period: time.Hour}

	errAlreadyLinked = apperror.New(http.StatusConflict, "meter_already_linked", "the home has an active meter link")
)

// StartConsent replaces the home's link, unless it is active, with a pending one and returns it with its consent URL.
func (s *Service) StartConsent(ctx context.Context, homeID uuid.UUID, meterRef string) (api.MeterLink, error) {
	if s.Enedis == nil {
		return api.MeterLink{}, apperror.NewNotConfigured("ENEDIS_CLIENT_ID")
	}
	if meterRef = strings.Join(strings.Fields(meterRef), ""); !meterRefPattern.MatchString(meterRef) {
		return api.MeterLink{}, apperror.NewInvalidField("meterRef", "invalid")
	}
	if err := s.Limiter.CountRequest(ctx, "consent-home:"+homeID.String(), accountAttemptLimit); err != nil {
		return api.MeterLink{}, err
	}
	if err := s.Limiter.CountRequest(ctx, "consent-meter:"+ratelimit.HashKey(meterRef), meterAttemptLimit); err != nil {
		return api.MeterLink{}, err
	}

	state := rand.Text()
	link := database.MeterLink{
		ID: uuid.New(), HomeID: homeID, MeterRef: meterRef, Status: statusPending, RequestedAt: s.Clock.Now(), ConsentState: &state,
	}
	err := s.Store.RunHomeTransaction(ctx, homeID, func(queries *database.Queries) error {
		previous, err := queries.GetMeterLink(ctx, homeID)
		if err != nil && !database.IsNotFound(err) {
			return fmt.Errorf("get meter link of home %s: %w", homeID, err)
		}
		if previous.Status == statusActive {
			return errAlreadyLinked
		}
		return saveLink(ctx, queries, previous, link)
	})
	converted := convertLink(link)
	converted.AuthorizationURL = new(s.Enedis.BuildAuthorizationURL(state))
	return converted, err
}
