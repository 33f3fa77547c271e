// Package provider declares the interfaces to the services outside the server.
// Its subpackages hold the adapters, which only entry points construct.
package provider

import (
	"context"

	"ringside/server/internal/model"
)

// Transcriber turns recorded speech into text.
type Transcriber interface {
	// TranscribeAudio returns the segments of the recording part at audioPath,
	// sorted by StartMs, timed from the start of the part and trimmed to the
	// detected speech. Silence yields no segments.
	TranscribeAudio(ctx context.Context, audioPath string) ([]model.Segment, error)
}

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
