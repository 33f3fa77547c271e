package smtp_test

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/provider"
	"ringside/server/internal/provider/smtp"
)

var sampleMail = provider.Mail{To: "maya@example.com", Subject: "Your code", Body: "123456"}

func sendMail(t *testing.T, config smtp.Config, mail provider.Mail) error {
	mailer, err := smtp.NewMailer(config)
	require.NoError(t, err)
	return mailer.SendMail(t.Context(), mail)
}

func TestSendMailDeliversInEachSecurityMode(t *testing.T) {
	for security, expectedIsEncrypted := range map[string]bool{"starttls": true, "tls": true, "none": false} {
		t.Run(security, func(t *testing.T) {
			server := startServer(t, security)

			require.NoError(t, sendMail(t, server.config, sampleMail))

			actual := <-server.deliveries
			assert.Equal(t, []string{"maya@example.com"}, actual.recipients)
			assert.Equal(t, expectedIsEncrypted, actual.isEncrypted)
		})
	}
}

func TestSendMailAuthenticates(t *testing.T) {
	server := startServer(t, "starttls")
	server.config.Username, server.config.Password = "ringside", "secret"

	require.NoError(t, sendMail(t, server.config, sampleMail))

	assert.Equal(t, "ringside:secret", (<-server.deliveries).credentials)
}

func TestSendMailRequiresTLSByDefault(t *testing.T) {
	server := startServer(t, "none")
	server.config.Security = ""

	require.ErrorContains(t, sendMail(t, server.config, sampleMail), "STARTTLS")
	assert.Empty(t, server.deliveries)
}

func TestSendMailRefusesUntrustedCertificate(t *testing.T) {
	server := startServer(t, "starttls")
	server.config.RootCAs = nil

	require.ErrorContains(t, sendMail(t, server.config, sampleMail), "certificate")
}

func TestSendMailKeepsLineBreakInSubjectAsText(t *testing.T) {
	server := startServer(t, "starttls")
	expected := "Join Équipe\r\nBcc: other@example.com"

	require.NoError(t, sendMail(t, server.config, provider.Mail{To: sampleMail.To, Subject: expected}))

	header := (<-server.deliveries).message.Header
	actual, err := new(mime.WordDecoder).DecodeHeader(header.Get("Subject"))
	require.NoError(t, err)
	assert.Equal(t, expected, actual)
	assert.Empty(t, header.Get("Bcc"))
}

func TestSendMailKeepsMarkupAndDotLineInBodyAsText(t *testing.T) {
	server := startServer(t, "starttls")
	expected := "<b>Zoë</b>\r\n.\r\nQUIT"

	require.NoError(t, sendMail(t, server.config, provider.Mail{To: sampleMail.To, Body: expected}))

	message := (<-server.deliveries).message
	actual, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	require.NoError(t, err)
	assert.Equal(t, expected, strings.TrimSpace(string(actual)))
	assert.Equal(t, "text/plain; charset=UTF-8", message.Header.Get("Content-Type"))
}

func TestSendMailErrorOmitsTheRecipient(t *testing.T) {
	server := startServer(t, "starttls")
	for _, recipient := range []string{rejectedRecipient, "maya@example.com\r\nBcc: other@example.com"} {
		err := sendMail(t, server.config, provider.Mail{To: recipient})

		require.Error(t, err)
		assert.NotContains(t, err.Error(), "@")
	}
}

func TestNewMailerNamesTheInvalidSetting(t *testing.T) {
	for expectedName, config := range map[string]smtp.Config{
		"SMTP_FROM":     {Host: "127.0.0.1", Port: 587, From: "Ringside"},
		"SMTP_SECURITY": {Host: "127.0.0.1", Port: 587, From: "ringside@example.com", Security: "ssl"},
	} {
		_, err := smtp.NewMailer(config)

		assert.ErrorContains(t, err, expectedName)
	}
}
