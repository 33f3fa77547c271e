package media

import (
	"github.com/zaf/g711"

	"ringside/server/internal/media/vad"
	"ringside/server/internal/provider"
)

const (
	// A longer silence of the rep, or a longer turn of the contact, ends a monologue.
	maxMonologueSilenceMs = 3000
	maxBackchannelMs      = 2000
)

// activityMeter measures who talks, one frame of both channels at a time.
type activityMeter struct {
	detectors [channelCount]vad.Detector
	activity  provider.SpeechActivity

	// silenceMs counts since either side last spoke.
	silenceMs int
	// repSilenceMs and contactTurnMs count since the rep last spoke.
	repSilenceMs  int
	contactTurnMs int
}

func (m *activityMeter) addFrames(repAudio, contactAudio []byte) {
	isRepTalking, isContactTalking := m.detectSpeech(RepChannel, repAudio), m.detectSpeech(ContactChannel, contactAudio)
	m.silenceMs += vad.FrameDurationMs
	if isContactTalking {
		m.activity.ContactMs += vad.FrameDurationMs
		m.contactTurnMs += vad.FrameDurationMs
		m.silenceMs = 0
	}
	if isRepTalking {
		m.activity.RepMs += vad.FrameDurationMs
		if m.activity.MonologueMs > 0 {
			m.activity.MonologueMs += m.repSilenceMs
		}
		m.activity.MonologueMs += vad.FrameDurationMs
		m.silenceMs, m.repSilenceMs, m.contactTurnMs = 0, 0, 0
		return
	}
	m.repSilenceMs += vad.FrameDurationMs
	if m.repSilenceMs > maxMonologueSilenceMs || m.contactTurnMs > maxBackchannelMs {
		m.activity.MonologueMs = 0
	}
}

func (m *activityMeter) detectSpeech(channel Channel, audio []byte) bool {
	var samples [FrameSampleCount]int16
	for index, sample := range audio {
		samples[index] = g711.DecodeUlawFrame(sample)
	}
	return m.detectors[channel].DetectSpeech(samples[:])
}
