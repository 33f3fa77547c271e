package media_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ringside/server/dev/fake"
	"ringside/server/internal/media"
)

func TestRecorderKeepsAudioAtItsTime(t *testing.T) {
	type delivery struct {
		ssrc                   uint32
		arrivalMs, timestampMs int
		audio                  []byte
	}
	const wraparoundMs = 1 << 32 / 8
	for name, test := range map[string]struct {
		deliveries []delivery
		expectedMs []int
	}{
		"jitter": {
			[]delivery{{1, 0, 0, silentAudio}, {1, 1300, 1000, loudAudio}},
			[]int{1000},
		},
		"loss": {
			[]delivery{{1, 0, 0, loudAudio}, {1, 100, 100, loudAudio}},
			[]int{0, 100},
		},
		"reordering": {
			[]delivery{{1, 0, 0, silentAudio}, {1, 40, 40, silentAudio}, {1, 45, 20, loudAudio}},
			[]int{20},
		},
		"duplicate": {
			[]delivery{{1, 0, 0, loudAudio}, {1, 20, 0, loudAudio}},
			[]int{0},
		},
		"timestamp wraparound": {
			[]delivery{{1, 0, wraparoundMs - 20, silentAudio}, {1, 90, wraparoundMs + 20, loudAudio}},
			[]int{40},
		},
		"mute across a part boundary": {
			[]delivery{{1, 0, 0, silentAudio}, {1, 20_050, 20_000, loudAudio}},
			[]int{20_000},
		},
		"mute that freezes the timestamp": {
			[]delivery{{1, 0, 0, silentAudio}, {1, 5000, 20, loudAudio}, {1, 5500, 520, silentAudio}, {1, 6100, 1020, loudAudio}},
			[]int{5000, 6000},
		},
		"SSRC change": {
			[]delivery{{1, 0, 0, silentAudio}, {2, 3000, 3400, loudAudio}, {2, 3090, 3440, loudAudio}},
			[]int{3000, 3040},
		},
		"burst after a network stall": {
			[]delivery{{1, 0, 0, silentAudio}, {1, 4000, 20, silentAudio}, {1, 4001, 3300, loudAudio}, {1, 4002, 3980, silentAudio}, {1, 5090, 5000, loudAudio}},
			[]int{3300, 5000},
		},
		"timestamp far in the future": {
			[]delivery{{1, 0, 0, silentAudio}, {1, 100, 200_000_000, loudAudio}, {1, 250, 200, loudAudio}},
			[]int{100, 200},
		},
	} {
		t.Run(name, func(t *testing.T) {
			runRecorderTest(t, func(t *testing.T, recorder *testRecorder, _ *fake.ObjectStore) {
				for _, frame := range test.deliveries {
					recorder.deliverFrame(media.RepChannel, frame.ssrc, frame.arrivalMs, frame.timestampMs, frame.audio)
				}
				recorder.finish(25_000)

				assert.Equal(t, test.expectedMs, recorder.findLoudFrames(media.RepChannel))
			})
		})
	}
}

func TestRecorderPutsChannelsWithUnrelatedTimestampsOnOneTimeline(t *testing.T) {
	runRecorderTest(t, func(t *testing.T, recorder *testRecorder, _ *fake.ObjectStore) {
		recorder.deliverFrame(media.RepChannel, 1, 100, 77_000, loudAudio)
		recorder.deliverFrame(media.ContactChannel, 2, 2000, 5, loudAudio)
		recorder.finish(3000)

		assert.Equal(t, []int{100}, recorder.findLoudFrames(media.RepChannel))
		assert.Equal(t, []int{2000}, recorder.findLoudFrames(media.ContactChannel))
	})
}

func TestRecorderRecordsSilenceWhilePaused(t *testing.T) {
	runRecorderTest(t, func(t *testing.T, recorder *testRecorder, _ *fake.ObjectStore) {
		recorder.deliverFrame(media.RepChannel, 1, 0, 0, loudAudio)
		recorder.Pause()
		recorder.deliverFrame(media.RepChannel, 1, 1000, 1000, loudAudio)
		recorder.Resume()
		recorder.deliverFrame(media.RepChannel, 1, 2000, 2000, loudAudio)
		recorder.finish(3000)

		assert.Equal(t, []int{0, 2000}, recorder.findLoudFrames(media.RepChannel))
	})
}
