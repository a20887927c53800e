package enedis_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/calendar"
	"voltine/server/internal/enedis"
)

func TestFindConsentCombinesTheCurrentServicesOfTheMeter(t *testing.T) {
	client := newClientWithReply(t, http.StatusOK, `{"serviceSouscrit": [
		{"pointId": "01234567890123", "etatCode": "ACTIF", "dateDebut": "2026-11-02", "injection": true},
		{"pointId": "01234567890123", "etatCode": "DEMANDE", "dateDebut": "2026-11-03"},
		{"pointId": "01234567890123", "etatCode": "TERMINE", "dateDebut": "2026-11-04"},
		{"pointId": "98765432109876", "etatCode": "ACTIF", "dateDebut": "2026-11-05"}]}`)

	actual, err := client.FindConsent(t.Context(), 42, meterRef)

	require.NoError(t, err)
	assert.Equal(t, &enedis.Consent{StartDate: calendar.MustParseDate("2026-11-03"), IncludesExport: true}, actual)
}

func TestFindConsentDoesNotReadAMalformedReplyAsARevocation(t *testing.T) {
	_, err := newClientWithReply(t, http.StatusOK, `{}`).FindConsent(t.Context(), 42, meterRef)

	assert.ErrorIs(t, err, enedis.ErrMalformedResponse)
}
