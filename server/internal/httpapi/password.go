package httpapi

import (
	"context"

	"voltine/server/api"
	"voltine/server/internal/account"
)

// PasswordHandler serves password changes and resets.
type PasswordHandler struct {
	Accounts *account.Service
	Resets   *account.ResetService
}

// ChangePassword serves PUT /me/password.
func (h PasswordHandler) ChangePassword(
	ctx context.Context, request api.ChangePasswordRequestObject,
) (api.ChangePasswordResponseObject, error) {
	return api.ChangePassword204Response{}, h.Accounts.ChangePassword(ctx, getPrincipal(ctx), *request.Body)
}

// RequestPasswordReset serves POST /auth/password-reset.
func (h PasswordHandler) RequestPasswordReset(
	ctx context.Context, request api.RequestPasswordResetRequestObject,
) (api.RequestPasswordResetResponseObject, error) {
	return api.RequestPasswordReset204Response{}, h.Resets.RequestReset(ctx, request.Body.Email)
}

// ConfirmPasswordReset serves POST /auth/password-reset/confirm.
func (h PasswordHandler) ConfirmPasswordReset(
	ctx context.Context, request api.ConfirmPasswordResetRequestObject,
) (api.ConfirmPasswordResetResponseObject, error) {
	session, err := h.Resets.ConfirmReset(ctx, *request.Body)
	return api.ConfirmPasswordReset200JSONResponse(session), err
}
