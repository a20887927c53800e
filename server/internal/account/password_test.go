package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"voltine/server/api"
	"voltine/server/internal/apitest"
)

const newPassword = "new-password"

func changePassword(user *apitest.User, currentPassword string) apitest.Response {
	return user.Put("/me/password", api.PasswordChangeInput{CurrentPassword: currentPassword, NewPassword: newPassword})
}

func signInWithPassword(user *apitest.User, password string) apitest.Response {
	return user.Post("/auth/login", api.SignInInput{Email: user.Email, Password: password})
}

func TestChangedPasswordReplacesTheOldOne(t *testing.T) {
	user := apitest.NewServer(t).SignUp()

	changePassword(user, apitest.Password).RequireStatus(http.StatusNoContent)

	assert.Equal(t, http.StatusOK, signInWithPassword(user, newPassword).Status)
	assert.Equal(t, http.StatusUnauthorized, signInWithPassword(user, apitest.Password).Status)
}

func TestPasswordChangeEndsOnlyTheOtherSessions(t *testing.T) {
	user := apitest.NewServer(t).SignUp()
	otherSession := user.SignIn()

	changePassword(user, apitest.Password).RequireStatus(http.StatusNoContent)

	assert.Equal(t, http.StatusOK, user.Get("/me").Status)
	assert.Equal(t, http.StatusUnauthorized, otherSession.Get("/me").Status)
}

func TestPasswordChangeNeedsTheCurrentPassword(t *testing.T) {
	actual := changePassword(apitest.NewServer(t).SignUp(), "wrong-password").RequireFieldErrors()

	assert.Equal(t, map[string]string{"currentPassword": "incorrect"}, actual)
}

func TestPasswordChangeIsRateLimited(t *testing.T) {
	user := apitest.NewServer(t).SignUp()
	for range 10 {
		changePassword(user, "wrong-password")
	}

	assert.Equal(t, http.StatusTooManyRequests, changePassword(user, apitest.Password).Status)
}
