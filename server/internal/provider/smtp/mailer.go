// Package smtp sends mail through an SMTP server.
package smtp

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"time"

	"github.com/wneessen/go-mail"

	"ringside/server/internal/provider"
)

const sendTimeout = 30 * time.Second

// Config is the address and account of the SMTP server.
type Config struct {
	Host string `env:"SMTP_HOST,notEmpty"`
	Port int    `env:"SMTP_PORT" envDefault:"587"`
	// From is the sender, such as "Ringside <ringside@example.com>".
	From     string `env:"SMTP_FROM,notEmpty"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	// Security is "starttls" (also when empty), "tls" or "none".
	Security string `env:"SMTP_SECURITY"`
	// RootCAs replaces the system's certificate authorities when it is not nil.
	RootCAs *x509.CertPool
}

// Mailer implements provider.Mailer with one connection per mail.
type Mailer struct {
	client *mail.Client
	from   string
}

// NewMailer checks config and returns a Mailer. It does not connect.
func NewMailer(config Config) (*Mailer, error) {
	if err := mail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	options := []mail.Option{
		mail.WithPort(config.Port),
		mail.WithTimeout(sendTimeout),
		mail.WithTLSConfig(&tls.Config{ServerName: config.Host, RootCAs: config.RootCAs}),
	}
	switch config.Security {
	case "", "starttls":
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory))
	case "tls":
		options = append(options, mail.WithSSL())
	case "none":
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", config.Security)
	}
	if config.Username != "" {
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(config.Username), mail.WithPassword(config.Password))
	}
	client, err := mail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Mailer{client: client, from: config.From}, nil
}

// SendMail implements provider.Mailer. Its errors are logged, so they leave out
// the recipient and the server's reply, which may repeat the recipient.
func (m *Mailer) SendMail(ctx context.Context, outgoing provider.Mail) error {
	message := mail.NewMsg()
	if message.From(m.from) != nil || message.To(outgoing.To) != nil {
		return errors.New("send mail: the recipient is not one address")
	}
	message.Subject(outgoing.Subject)
	message.SetBodyString(mail.TypeTextPlain, outgoing.Body)

	err := m.client.DialAndSendWithContext(ctx, message)
	if sendError, ok := errors.AsType[*mail.SendError](err); ok {
		return fmt.Errorf("send mail: %s: SMTP status %d", sendError.Reason, sendError.ErrorCode())
	}
	return err
}
