package apitest

import (
	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/calendar"
	"voltine/server/internal/home"
)

// Password is the password of every user that SignUp creates.
const Password = "test-password"

// User is a signed-in account.
type User struct {
	*Client
	ID    uuid.UUID
	Email string
	// Home is set by SaveHome.
	Home home.Ref
}

// NewHomeInput returns a house of three with electric heating in Nantes.
func NewHomeInput() api.HomeInput {
	return api.HomeInput{Type: api.HomeTypeHouse, SurfaceM2: 96, Occupants: 3, Heating: api.HeatingElectric, Postcode: "44300"}
}

// SignUp creates a user without a home on the client's server.
func (c *Client) SignUp() *User {
	c.T.Helper()
	input := api.SignUpInput{Email: uuid.NewString() + "@example.com", Password: Password}
	session := Decode[api.Session](c.Post("/auth/signup", input))
	return &User{Client: &Client{T: c.T, BaseURL: c.BaseURL, Token: session.Token}, ID: session.User.ID, Email: input.Email}
}

// SignUp creates a user without a home.
func (s *Server) SignUp() *User {
	s.t.Helper()
	return s.NewClient("").SignUp()
}

// SignUpWithHome creates a user with the home of NewHomeInput and no tariff.
func (s *Server) SignUpWithHome() *User {
	s.t.Helper()
	user := s.SignUp()
	user.SaveHome(NewHomeInput())
	return user
}

// SaveHome creates or replaces the user's home.
func (u *User) SaveHome(input api.HomeInput) {
	u.T.Helper()
	saved := Decode[api.Home](u.Put("/home", input))
	u.Home = home.Ref{ID: saved.ID, Location: calendar.MustLoadLocation(saved.TimeZone)}
}

// SignIn returns the same user with a new session, as on a second phone.
func (u *User) SignIn() *User {
	u.T.Helper()
	session := Decode[api.Session](u.Post("/auth/login", api.SignInInput{Email: u.Email, Password: Password}))
	return u.replaceClient(u.BaseURL, session.Token)
}

// UseReplica returns the same session, calling the server at baseURL.
func (u *User) UseReplica(baseURL string) *User { return u.replaceClient(baseURL, u.Token) }

func (u *User) replaceClient(baseURL, token string) *User {
	clone := *u
	clone.Client = &Client{T: u.T, BaseURL: baseURL, Token: token}
	return &clone
}
