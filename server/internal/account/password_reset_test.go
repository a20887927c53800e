package account_test

import (
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
	"voltine/server/dev/fakemailbox"
	"voltine/server/internal/account"
	"voltine/server/internal/apitest"
)

var invalidCodeErrors = map[string]string{"code": "invalid"}

type resetFixture struct {
	*apitest.User
	server  *apitest.Server
	mailbox *fakemailbox.Mailbox
}

func newResetFixture(t *testing.T) resetFixture {
	t.Helper()
	mailbox, useMailbox := apitest.StartMailbox(t)
	server := apitest.NewServer(t, useMailbox)
	return resetFixture{User: server.SignUp(), server: server, mailbox: mailbox}
}

func (f resetFixture) requestReset() apitest.Response {
	return f.server.NewClient("").Post("/auth/password-reset", api.PasswordResetInput{Email: f.Email})
}

func (f resetFixture) deliverMail() []fakemailbox.Message {
	f.server.RunJob(account.ResetMailJobName)
	return f.mailbox.ListMessages()
}

func (f resetFixture) obtainCode() string {
	f.requestReset().RequireStatus(http.StatusNoContent)
	messages := f.deliverMail()
	return messages[len(messages)-1].ResetCode
}

func (f resetFixture) confirmReset(code string) apitest.Response {
	input := api.PasswordResetConfirmationInput{Email: f.Email, Code: code, Password: newPassword}
	return f.server.NewClient("").Post("/auth/password-reset/confirm", input)
}

func TestMailedCodeSetsANewPassword(t *testing.T) {
	f := newResetFixture(t)

	f.confirmReset(f.obtainCode()).RequireStatus(http.StatusOK)

	assert.Equal(t, http.StatusOK, signInWithPassword(f.User, newPassword).Status)
}

func TestResetReplacesEverySessionWithANewOne(t *testing.T) {
	f := newResetFixture(t)

	session := apitest.Decode[api.Session](f.confirmReset(f.obtainCode()))

	assert.Equal(t, http.StatusOK, f.server.NewClient(session.Token).Get("/me").Status)
	assert.Equal(t, http.StatusUnauthorized, f.Get("/me").Status)
}

func TestResetCodeMayContainSpaces(t *testing.T) {
	f := newResetFixture(t)
	code := f.obtainCode()

	assert.Equal(t, http.StatusOK, f.confirmReset(" "+code[:4]+" "+code[4:]).Status)
}

func TestResetCodeWorksOnce(t *testing.T) {
	f := newResetFixture(t)
	code := f.obtainCode()
	f.confirmReset(code).RequireStatus(http.StatusOK)

	assert.Equal(t, invalidCodeErrors, f.confirmReset(code).RequireFieldErrors())
}

func TestConcurrentConfirmationsOfOneCodeSucceedOnce(t *testing.T) {
	f := newResetFixture(t)
	code := f.obtainCode()

	var successCount atomic.Int32
	var group sync.WaitGroup
	for range 5 {
		group.Go(func() {
			if f.confirmReset(code).Status == http.StatusOK {
				successCount.Add(1)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, 1, successCount.Load())
}

func TestResetCodeExpiresAfterFifteenMinutes(t *testing.T) {
	f := newResetFixture(t)
	code := f.obtainCode()

	f.server.Clock.Advance(15 * time.Minute)

	assert.Equal(t, invalidCodeErrors, f.confirmReset(code).RequireFieldErrors())
}

func TestResetCodeAllowsFiveAttempts(t *testing.T) {
	for failureCount, expected := range map[int]int{4: http.StatusOK, 5: http.StatusUnprocessableEntity} {
		f := newResetFixture(t)
		code := f.obtainCode()
		for range failureCount {
			f.confirmReset("wrong").RequireFieldErrors()
		}

		assert.Equal(t, expected, f.confirmReset(code).Status, "after %d failures", failureCount)
	}
}

func TestNewResetCodeRevokesTheEarlierOne(t *testing.T) {
	f := newResetFixture(t)
	earlierCode := f.obtainCode()

	f.obtainCode()

	assert.Equal(t, invalidCodeErrors, f.confirmReset(earlierCode).RequireFieldErrors())
}

func TestPasswordChangeRevokesTheResetCode(t *testing.T) {
	f := newResetFixture(t)
	code := f.obtainCode()

	changePassword(f.User, apitest.Password).RequireStatus(http.StatusNoContent)

	assert.Equal(t, invalidCodeErrors, f.confirmReset(code).RequireFieldErrors())
}

func TestResetCodeOfAnotherAccountIsInvalid(t *testing.T) {
	f := newResetFixture(t)
	otherCode := f.obtainCode()
	f.User = f.server.SignUp()
	f.obtainCode()

	assert.Equal(t, invalidCodeErrors, f.confirmReset(otherCode).RequireFieldErrors())
}

func TestUnknownAddressGetsTheSameRepliesAndNoMail(t *testing.T) {
	f := newResetFixture(t)
	f.Email = "unknown@example.com"

	assert.Equal(t, http.StatusNoContent, f.requestReset().Status)
	assert.Equal(t, invalidCodeErrors, f.confirmReset("12345678").RequireFieldErrors())
	assert.Empty(t, f.deliverMail())
}

func TestResetRequestsAreLimitedPerAddress(t *testing.T) {
	f := newResetFixture(t)
	for range 5 {
		f.requestReset().RequireStatus(http.StatusNoContent)
	}

	assert.Equal(t, http.StatusTooManyRequests, f.requestReset().Status)
}

func TestResetMailIsWordedInTheStoredLocale(t *testing.T) {
	f := newResetFixture(t)
	f.Patch("/me", api.UserInput{Locale: new(api.LocaleFr)}).RequireStatus(http.StatusOK)

	f.requestReset()

	assert.Equal(t, "Votre code de réinitialisation Voltine", f.deliverMail()[0].Subject)
}

func TestResetMailIsSentOnceAfterAnSMTPFailure(t *testing.T) {
	f := newResetFixture(t)
	f.mailbox.IsRefusing.Store(true)
	f.requestReset().RequireStatus(http.StatusNoContent)
	require.Error(t, f.server.Jobs.RunDue(t.Context(), account.ResetMailJobName))
	f.mailbox.IsRefusing.Store(false)

	for range 2 {
		f.server.Clock.Advance(time.Minute)
		assert.Len(t, f.deliverMail(), 1)
	}
}

func TestResetWithoutAnSMTPServerIsNotConfigured(t *testing.T) {
	user := apitest.NewServer(t).SignUp()

	response := user.Post("/auth/password-reset", api.PasswordResetInput{Email: user.Email})

	assert.Equal(t, "feature_not_configured", response.RequireError(http.StatusNotImplemented).Code)
}
