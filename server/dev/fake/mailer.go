package fake

import (
	"context"
	"fmt"
	"io"
	"strings"
	"sync"

	"ringside/server/internal/provider"
)

// Mailer keeps each mail in memory.
type Mailer struct {
	Behavior
	// Console, if set, receives a copy of each mail.
	Console io.Writer

	mailsMutex sync.Mutex
	mails      []provider.Mail
}

// SendMail implements provider.Mailer.
func (m *Mailer) SendMail(ctx context.Context, mail provider.Mail) error {
	if err := m.simulateRequest(ctx); err != nil {
		return err
	}
	m.mailsMutex.Lock()
	defer m.mailsMutex.Unlock()
	m.mails = append(m.mails, mail)
	if m.Console == nil {
		return nil
	}
	_, err := fmt.Fprintf(m.Console, "\nTo: %s\nSubject: %s\n\n%s\n", mail.To, mail.Subject, mail.Body)
	return err
}

// ListMails returns the mails sent to recipient, oldest first.
func (m *Mailer) ListMails(recipient string) []provider.Mail {
	m.mailsMutex.Lock()
	defer m.mailsMutex.Unlock()
	mails := []provider.Mail{}
	for _, mail := range m.mails {
		if strings.EqualFold(mail.To, recipient) {
			mails = append(mails, mail)
		}
	}
	return mails
}
