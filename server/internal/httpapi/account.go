package httpapi

import (
	"context"

	"voltine/server/api"
	"voltine/server/internal/account"
)

// AccountHandler serves sign-up, sign-in, sign-out and the user.
type AccountHandler struct {
	Accounts *account.Service
}

// SignUp serves POST /auth/signup.
func (h AccountHandler) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	session, err := h.Accounts.SignUp(ctx, *request.Body)
	return api.SignUp201JSONResponse(session), err
}

// SignIn serves POST /auth/login.
func (h AccountHandler) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	session, err := h.Accounts.SignIn(ctx, *request.Body)
	return api.SignIn200JSONResponse(session), err
}

// SignOut serves POST /auth/logout.
func (h AccountHandler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.Accounts.SignOut(ctx, getPrincipal(ctx).SessionID)
}

// GetUser serves GET /me.
func (h AccountHandler) GetUser(ctx context.Context, _ api.GetUserRequestObject) (api.GetUserResponseObject, error) {
	user, err := h.Accounts.GetUser(ctx, getPrincipal(ctx).UserID)
	return api.GetUser200JSONResponse(user), err
}

// UpdateUser serves PATCH /me.
func (h AccountHandler) UpdateUser(
	ctx context.Context, request api.UpdateUserRequestObject,
) (api.UpdateUserResponseObject, error) {
	user, err := h.Accounts.UpdateUser(ctx, getPrincipal(ctx).UserID, *request.Body)
	return api.UpdateUser200JSONResponse(user), err
}
