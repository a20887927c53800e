package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"voltine/server/internal/database"
	"voltine/server/internal/job"
	"voltine/server/internal/locale"
	"voltine/server/internal/mail"
)

// ResetMailJobName names the job that sends reset codes.
const ResetMailJobName = "send_reset_codes"

// resetMailLease bounds one attempt, and is the delay before the next.
const resetMailLease = 30 * time.Second

const (
	englishResetBody = `Hello,

Enter this code in Voltine to choose a new password:

%s

It works once and expires in %.0f minutes.

If you did not ask for it, ignore this message: your password has not changed.
`
	frenchResetBody = `Bonjour,

Saisissez ce code dans Voltine pour choisir un nouveau mot de passe :

%s

Il ne sert qu’une fois et expire dans %.0f minutes.

Si vous n’avez rien demandé, ignorez ce message : votre mot de passe n’a pas changé.
`
)

// NewMailJob returns the job that sends each requested code, and retries until the code expires.
func (r *ResetService) NewMailJob() job.Job {
	return job.Job{
		Name:     ResetMailJobName,
		CronSpec: "@every 1s",
		Timeout:  resetMailLease,
		ListDue: func(ctx context.Context) ([]uuid.UUID, error) {
			return r.accounts.store.ListUnsentPasswordResetIDs(ctx, r.accounts.clock.Now())
		},
		Run: r.sendCode,
	}
}

func (r *ResetService) sendCode(ctx context.Context, resetID uuid.UUID) error {
	now := r.accounts.clock.Now()
	recipient, err := r.accounts.store.ClaimPasswordResetMail(ctx, database.ClaimPasswordResetMailParams{
		ID: resetID, Now: now, LeaseEnd: now.Add(resetMailLease),
	})
	if database.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("claim password reset: %w", err)
	}
	language := locale.Locale(recipient.Locale)
	bodyFormat := language.SelectText(englishResetBody, frenchResetBody)
	err = r.sender.SendMessage(ctx, mail.Message{
		Recipient: recipient.Email,
		Subject:   language.SelectText("Your Voltine reset code", "Votre code de réinitialisation Voltine"),
		Body:      fmt.Sprintf(bodyFormat, r.deriveCode(resetID), resetCodeLifetime.Minutes()),
	})
	if err != nil {
		return err
	}
	return r.accounts.store.MarkPasswordResetSent(ctx, resetID)
}
