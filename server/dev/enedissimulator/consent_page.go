package enedissimulator

import (
	_ "embed"
	"fmt"
	"html/template"
	"net/http"
	"net/url"
	"strings"
)

//go:embed consent_page.html
var consentPageSource string

var consentPageTemplate = template.Must(template.New("consent").Parse(consentPageSource))

type consentPage struct {
	MeterRef        string
	IsInvalid       bool
	IsAlreadyShared bool
	isFrench        bool
}

// Translate returns the text in the browser's language.
func (p consentPage) Translate(english, french string) string {
	if p.isFrench {
		return french
	}
	return english
}

func (p consentPage) write(writer http.ResponseWriter, request *http.Request) {
	p.isFrench = strings.HasPrefix(request.Header.Get("Accept-Language"), "fr")
	writer.Header().Set("Content-Type", "text/html; charset=utf-8")
	writer.WriteHeader(http.StatusOK)
	if err := consentPageTemplate.Execute(writer, p); err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
	}
}

func (s *Simulator) handleConsentPage(writer http.ResponseWriter, request *http.Request) {
	query := request.URL.Query()
	if query.Get("client_id") != clientID || query.Get("response_type") != "code" || query.Get("duration") == "" {
		http.Error(writer, "client_id, response_type or duration is invalid", http.StatusBadRequest)
		return
	}
	var page consentPage
	if s.options.FindMeterRef != nil {
		page.MeterRef = s.options.FindMeterRef(request.Context(), query.Get("state"))
	}
	page.write(writer, request)
}

func (s *Simulator) handleConsentForm(writer http.ResponseWriter, request *http.Request) {
	meterRef := strings.ReplaceAll(request.PostFormValue("meterRef"), " ", "")
	switch decision := request.PostFormValue("decision"); {
	case decision == "refuse":
		s.redirectToCallback(writer, request, url.Values{"error": {"access_denied"}, "error_description": {"Consent was refused."}})
	case decision == "revoke":
		s.RevokeConsent(meterRef)
		consentPage{MeterRef: meterRef}.write(writer, request)
	case GetAuthorizationID(meterRef) == 0:
		consentPage{MeterRef: meterRef, IsInvalid: true}.write(writer, request)
	case !s.GrantConsent(meterRef):
		consentPage{MeterRef: meterRef, IsAlreadyShared: true}.write(writer, request)
	default:
		s.redirectToCallback(writer, request, url.Values{"autorisation_id": {fmt.Sprint(GetAuthorizationID(meterRef))}})
	}
}

func (s *Simulator) redirectToCallback(writer http.ResponseWriter, request *http.Request, query url.Values) {
	query.Set("state", request.URL.Query().Get("state"))
	http.Redirect(writer, request, s.options.CallbackURL+"?"+query.Encode(), http.StatusSeeOther)
}
