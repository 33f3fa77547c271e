package smtp_test

import (
	"bytes"
	"crypto/tls"
	"crypto/x509"
	"io"
	"log"
	"net"
	"net/http/httptest"
	"net/mail"
	"testing"

	"github.com/emersion/go-sasl"
	gosmtp "github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/provider/smtp"
)

const rejectedRecipient = "unknown@example.com"

type delivery struct {
	credentials string
	recipients  []string
	isEncrypted bool
	message     *mail.Message
}

type testServer struct {
	// config connects a Mailer to the server.
	config     smtp.Config
	deliveries chan delivery
}

// startServer runs an SMTP server on loopback that offers only the given security.
func startServer(t *testing.T, security string) *testServer {
	// httptest holds a certificate for 127.0.0.1.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	tlsConfig := &tls.Config{Certificates: certificateSource.TLS.Certificates}
	rootCAs := x509.NewCertPool()
	rootCAs.AddCert(certificateSource.Certificate())

	deliveries := make(chan delivery, 1)
	server := gosmtp.NewServer(gosmtp.BackendFunc(func(connection *gosmtp.Conn) (gosmtp.Session, error) {
		return &session{connection: connection, deliveries: deliveries}, nil
	}))
	server.ErrorLog = log.New(io.Discard, "", 0)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	switch security {
	case "starttls":
		server.TLSConfig = tlsConfig
	case "tls":
		listener = tls.NewListener(listener, tlsConfig)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })

	return &testServer{deliveries: deliveries, config: smtp.Config{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port,
		From: "Ringside <ringside@example.com>", Security: security, RootCAs: rootCAs,
	}}
}

type session struct {
	connection *gosmtp.Conn
	deliveries chan<- delivery
	pending    delivery
}

func (s *session) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.pending.credentials = username + ":" + password
		return nil
	}), nil
}

func (s *session) Mail(string, *gosmtp.MailOptions) error { return nil }

func (s *session) Rcpt(recipient string, _ *gosmtp.RcptOptions) error {
	if recipient == rejectedRecipient {
		return &gosmtp.SMTPError{Code: 550, Message: "no mailbox " + recipient}
	}
	s.pending.recipients = append(s.pending.recipients, recipient)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	_, s.pending.isEncrypted = s.connection.TLSConnectionState()
	s.pending.message, err = mail.ReadMessage(bytes.NewReader(content))
	s.deliveries <- s.pending
	return err
}

func (s *session) Reset() {}

func (s *session) Logout() error { return nil }
