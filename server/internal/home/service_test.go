package home_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"voltine/server/api"
	"voltine/server/internal/apitest"
)

func TestNewAccountHasNoHome(t *testing.T) {
	user := apitest.NewServer(t).SignUp()

	assert.Equal(t, "home_not_found", user.Get("/home").RequireError(http.StatusNotFound).Code)
}

func TestSaveHomeAgainKeepsItsID(t *testing.T) {
	user := apitest.NewServer(t).SignUpWithHome()

	actual := apitest.Decode[api.Home](user.Put("/home", apitest.NewHomeInput()))

	assert.Equal(t, user.Home.ID, actual.ID)
}

func TestSaveHomeDerivesTimeZoneFromPostcodeWithSpaces(t *testing.T) {
	user := apitest.NewServer(t).SignUpWithHome()
	input := apitest.NewHomeInput()
	input.Postcode = " 97 400"

	user.SaveHome(input)

	assert.Equal(t, "Indian/Reunion", apitest.Decode[api.Home](user.Get("/home")).TimeZone)
}

func TestSaveHomeNamesEachInvalidField(t *testing.T) {
	user := apitest.NewServer(t).SignUp()
	input := apitest.NewHomeInput()
	input.Type, input.Occupants = "castle", 0

	actual := user.Put("/home", input).RequireFieldErrors()

	assert.Equal(t, map[string]string{"type": "invalid", "occupants": "out_of_range"}, actual)
}
