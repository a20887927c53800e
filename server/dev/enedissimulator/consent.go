package enedissimulator

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strconv"
)

// GetAuthorizationID returns the autorisation_id of a meter's holder, or 0 if meterRef is not 14 digits.
// It is the meter number itself, so that it survives a restart of the simulator.
func GetAuthorizationID(meterRef string) int64 {
	id, err := strconv.ParseInt(meterRef, 10, 64)
	if err != nil || id < 0 || formatMeterRef(id) != meterRef {
		return 0
	}
	return id
}

func formatMeterRef(authorizationID int64) string { return fmt.Sprintf("%014d", authorizationID) }

// GrantConsent shares a meter from today. It returns false, and changes nothing, if the meter is already shared.
func (s *Simulator) GrantConsent(meterRef string) bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	_, isShared := s.consentDates[meterRef]
	if !isShared {
		s.consentDates[meterRef] = s.getToday()
	}
	return !isShared
}

// RevokeConsent stops sharing a meter, as its holder can in the Enedis account.
func (s *Simulator) RevokeConsent(meterRef string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	delete(s.consentDates, meterRef)
}

func newNoConsentReply() reply {
	return newErrorReply(http.StatusForbidden, "ADAM-DC-0008", "No consent can be found for this customer and this usage point.")
}

func (s *Simulator) handleSubscribedServices(writer http.ResponseWriter, request *http.Request) {
	var body struct {
		AuthorizationID int64 `json:"autorisationId"`
		IsCountOnly     *bool `json:"comptage"`
	}
	decodeErr := json.NewDecoder(request.Body).Decode(&body)
	meterRef := formatMeterRef(body.AuthorizationID)
	s.processCall(request, Call{Resource: "subscribed_services", MeterRef: meterRef}, func() reply {
		if decodeErr != nil || body.IsCountOnly == nil {
			return newTechnicalErrorReply()
		}
		services := s.listServices(meterRef)
		if *body.IsCountOnly {
			return newReply(http.StatusOK, object{"nbTotalServices": len(services)})
		}
		return newReply(http.StatusOK, object{"nbTotalServices": len(services), "serviceSouscrit": services})
	}).write(writer, request)
}

// listServices returns one service per measurement type and direction of a shared meter.
func (s *Simulator) listServices(meterRef string) []object {
	services := []object{}
	startDate, isShared := s.consentDates[meterRef]
	for _, isExport := range []bool{false, true} {
		if !isShared || (isExport && !s.getMeter(meterRef).hasExport()) {
			continue
		}
		for _, measurementType := range []string{"ENERGIE", "CDC"} {
			services = append(services, object{
				"pointId": meterRef, "etatCode": "ACTIF", "dateDebut": startDate, "dateFin": startDate.AddDays(3 * 365),
				"soutirage": !isExport, "injection": isExport, "mesuresTypeCode": measurementType,
			})
		}
	}
	return services
}
