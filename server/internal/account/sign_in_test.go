package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"voltine/server/api"
	"voltine/server/internal/apitest"
)

func TestSignUpReturnsUsableToken(t *testing.T) {
	user := apitest.NewServer(t).SignUp()

	assert.Equal(t, user.Email, apitest.Decode[api.User](user.Get("/me")).Email)
}

func TestSignUpRefusesEmailThatDiffersOnlyByCaseAndOuterSpaces(t *testing.T) {
	user := apitest.NewServer(t).SignUp()
	input := api.SignUpInput{Email: " " + strings.ToUpper(user.Email) + " ", Password: apitest.Password}

	assert.Equal(t, "email_taken", user.Post("/auth/signup", input).RequireError(http.StatusConflict).Code)
}

func TestSignUpNamesEachInvalidField(t *testing.T) {
	client := apitest.NewServer(t).NewClient("")

	actual := client.Post("/auth/signup", api.SignUpInput{Email: "home", Password: "short"}).RequireFieldErrors()

	assert.Equal(t, map[string]string{"email": "invalid", "password": "too_short"}, actual)
}

func TestSignUpCountsPasswordLimitInBytes(t *testing.T) {
	client := apitest.NewServer(t).NewClient("")
	input := api.SignUpInput{Email: "home@example.com", Password: strings.Repeat("é", 37)}

	assert.Equal(t, map[string]string{"password": "too_long"}, client.Post("/auth/signup", input).RequireFieldErrors())
}

func TestSignInIgnoresCaseAndOuterSpacesOfEmail(t *testing.T) {
	user := apitest.NewServer(t).SignUp()
	input := api.SignInInput{Email: strings.ToUpper(user.Email) + " ", Password: apitest.Password}

	assert.Equal(t, user.ID, apitest.Decode[api.Session](user.Post("/auth/login", input)).User.ID)
}

func TestSignInAnswersWrongPasswordAndUnknownEmailAlike(t *testing.T) {
	user := apitest.NewServer(t).SignUp()

	wrongPassword := user.Post("/auth/login", api.SignInInput{Email: user.Email, Password: "incorrect"})
	unknownEmail := user.Post("/auth/login", api.SignInInput{Email: "unknown@example.com", Password: apitest.Password})

	assert.Equal(t, wrongPassword.RequireError(http.StatusUnauthorized), unknownEmail.RequireError(http.StatusUnauthorized))
}

func TestSignInRefusesExtraBytesAfterLongestPassword(t *testing.T) {
	client := apitest.NewServer(t).NewClient("")
	input := api.SignUpInput{Email: "home@example.com", Password: strings.Repeat("a", 72)}
	client.Post("/auth/signup", input).RequireStatus(http.StatusCreated)

	response := client.Post("/auth/login", api.SignInInput{Email: input.Email, Password: input.Password + "b"})

	assert.Equal(t, http.StatusUnauthorized, response.Status)
}

func TestSignInRefusesEleventhAttemptForOneEmail(t *testing.T) {
	user := apitest.NewServer(t).SignUp()
	input := api.SignInInput{Email: user.Email, Password: "incorrect"}
	for range 10 {
		user.Post("/auth/login", input).RequireStatus(http.StatusUnauthorized)
	}

	assert.Equal(t, "rate_limited", user.Post("/auth/login", input).RequireError(http.StatusTooManyRequests).Code)
}

func TestSignOutKeepsOtherSessions(t *testing.T) {
	firstPhone := apitest.NewServer(t).SignUp()
	secondPhone := firstPhone.SignIn()

	firstPhone.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, http.StatusOK, secondPhone.Get("/me").Status)
}

func TestSignOutRevokesTokenOnOtherReplica(t *testing.T) {
	server := apitest.NewServer(t)
	user := server.SignUp()
	userOnReplica := user.UseReplica(server.StartReplica().URL)
	userOnReplica.Get("/me").RequireStatus(http.StatusOK)

	user.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, http.StatusUnauthorized, userOnReplica.Get("/me").Status)
}
