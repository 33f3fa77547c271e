// Package jobs declares the background tasks and enqueues them.
package jobs

import (
	"time"

	"github.com/google/uuid"
)

// Queue has its own workers, so that slow tasks do not hold up fast ones.
type Queue string

// The queues.
const (
	QueueTranscription Queue = "transcription"
	QueueAnalysis      Queue = "analysis"
	// QueueBackgroundModel holds the model requests that no user waits for.
	QueueBackgroundModel Queue = "background_model"
	QueueDefault         Queue = "default"
)

// Queues lists every Queue.
var Queues = []Queue{QueueTranscription, QueueAnalysis, QueueBackgroundModel, QueueDefault}

// Type is a kind of task.
type Type struct {
	Name  string
	Queue Queue
	// CountsOwnAttempts is true when the handler stores its attempts in
	// PostgreSQL and enqueues its own retries. Otherwise asynq retries it.
	CountsOwnAttempts bool
}

// The task types. Each comment names the task's SubjectID.
var (
	// TranscribePart: a call, with the part in Index.
	TranscribePart = Type{Name: "transcribe_part", Queue: QueueTranscription, CountsOwnAttempts: true}
	// AnalyseWindow: a call.
	AnalyseWindow = Type{Name: "analyse_window", Queue: QueueBackgroundModel, CountsOwnAttempts: true}
	// AnalyseCall: a call.
	AnalyseCall = Type{Name: "analyse_call", Queue: QueueAnalysis, CountsOwnAttempts: true}
	// BuildPlayback: a call.
	BuildPlayback = Type{Name: "build_playback", Queue: QueueDefault, CountsOwnAttempts: true}
	// PurgeStorage: a storage purge.
	PurgeStorage = Type{Name: "purge_storage", Queue: QueueDefault, CountsOwnAttempts: true}
	// RecomputeDiscProfile: a contact.
	RecomputeDiscProfile = Type{Name: "recompute_disc_profile", Queue: QueueBackgroundModel, CountsOwnAttempts: true}
	// SendEmailCode: a verification or reset code.
	SendEmailCode = Type{Name: "send_email_code", Queue: QueueDefault}
	// SendInvite: an invite.
	SendInvite = Type{Name: "send_invite", Queue: QueueDefault, CountsOwnAttempts: true}
	// EraseUser: a deletion request.
	EraseUser = Type{Name: "erase_user", Queue: QueueDefault}
)

// Payload holds IDs only. UserID lets erasure find a user's tasks.
type Payload struct {
	UserID    uuid.UUID `json:"userId"`
	SubjectID uuid.UUID `json:"subjectId"`
	Index     int       `json:"index,omitempty"`
	Attempt   int       `json:"attempt,omitempty"`
}

// Task is one unit of background work. Its handler must be idempotent.
type Task struct {
	Type Type
	Payload
	Delay time.Duration
}
