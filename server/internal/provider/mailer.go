package provider

import "context"

// Mail is one plain-text message.
type Mail struct {
	To      string
	Subject string
	Body    string
}

// Mailer sends mail.
type Mailer interface {
	SendMail(ctx context.Context, mail Mail) error
}
