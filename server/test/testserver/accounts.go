package testserver

import (
	"regexp"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"ringside/server/internal/auth"
	"ringside/server/internal/openapi"
	"ringside/server/test/testenv"
)

// Password is the password of every account that SignUp creates.
const Password = "correct horse battery"

var mailedCodePattern = regexp.MustCompile(`(?m)^\d{6}$`)

// NewAuthSettings returns settings with open sign-up and fast password hashing.
func NewAuthSettings() auth.Settings {
	settings := auth.DefaultSettings()
	settings.TokenSecret = []byte("a token secret that only tests use")
	settings.SignUpEmailDomains = []string{auth.AnyEmailDomain}
	settings.BcryptCost = bcrypt.MinCost
	return settings
}

// NewDevice returns a device with a new installation ID.
func NewDevice() openapi.Device {
	return openapi.Device{InstallationID: uuid.New(), Name: "Test phone"}
}

// SignUp returns the client of a new onboarded account with a unique, unverified
// email: Maya Chen, a rep in region US with the general methodology.
func (s *Server) SignUp() *Client {
	s.t.Helper()
	return s.SignUpAs("Maya Chen", "rep-"+uuid.NewString()+"@example.com")
}

// SignUpAs is SignUp with the given name and email.
func (s *Server) SignUpAs(displayName, email string) *Client {
	s.t.Helper()
	client := s.SignUpWithoutOnboarding(email)
	update := openapi.UserUpdate{DisplayName: &displayName, Region: new("US"), AcceptsConsent: new(true)}
	client.User = Decode[openapi.User](client.Patch(update, "/me"))
	return client
}

// SignUpWithoutOnboarding returns the client of an account that has no name and
// has not accepted the consent notice.
func (s *Server) SignUpWithoutOnboarding(email string) *Client {
	s.t.Helper()
	input := openapi.SignUpInput{Email: email, Password: Password, Device: NewDevice()}
	return s.NewSignedInClient(s.NewClient().Post(input, "/auth/sign-up"))
}

// SignIn returns a client of an existing account on a new device.
func (s *Server) SignIn(email string) *Client {
	s.t.Helper()
	return s.NewSignedInClient(s.AttemptSignIn(email, Password))
}

// AttemptSignIn returns the response to a sign-in from a new device.
func (s *Server) AttemptSignIn(email, password string) *Response {
	s.t.Helper()
	return s.NewClient().Post(openapi.Credentials{Email: email, Password: password, Device: NewDevice()}, "/auth/sign-in")
}

// NewSignedInClient returns the client of a response that holds a SignInResult.
func (s *Server) NewSignedInClient(response *Response) *Client {
	s.t.Helper()
	result := Decode[openapi.SignInResult](response)
	return &Client{User: result.User, Tokens: result.Tokens, Server: s, T: s.t}
}

// ReceiveMailedCode runs requestCode and returns the code that is then mailed to email.
func (s *Server) ReceiveMailedCode(email string, requestCode func()) string {
	s.t.Helper()
	earlierMailCount := len(s.FakeMailer.ListMails(email))
	requestCode()
	var code string
	testenv.WaitUntil(s.t, "a code is mailed", func() bool {
		for _, mail := range s.FakeMailer.ListMails(email)[earlierMailCount:] {
			code = mailedCodePattern.FindString(mail.Body)
		}
		return code != ""
	})
	return code
}

// ReceiveVerificationCode requests and returns the code that verifies the client's email.
func (c *Client) ReceiveVerificationCode() string {
	c.T.Helper()
	return c.Server.ReceiveMailedCode(c.User.Email, func() { c.Post(nil, "/auth/email-verification").RequireSuccess() })
}

// VerifyEmail verifies the client's email with a mailed code.
func (c *Client) VerifyEmail() {
	c.T.Helper()
	input := openapi.CodeInput{Code: c.ReceiveVerificationCode()}
	c.User = Decode[openapi.User](c.Post(input, "/auth/email-verification/confirm"))
}
