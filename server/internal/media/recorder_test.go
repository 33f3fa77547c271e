package media_test

import (
	"runtime"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake"
	"ringside/server/internal/media"
	"ringside/server/internal/provider"
)

func TestRecorderClosesPartAtFirstPauseAfter15Seconds(t *testing.T) {
	runRecorderTest(t, func(t *testing.T, recorder *testRecorder, _ *fake.ObjectStore) {
		recorder.deliverSpeech(media.RepChannel, 1000, 10_000)
		recorder.deliverSpeech(media.ContactChannel, 12_000, 18_000)

		expected := []provider.RecordedPart{{Index: 0, StartMs: 0, DurationMs: 18_400}, {Index: 1, StartMs: 18_400, DurationMs: 6600}}
		assert.Equal(t, expected, recorder.finish(25_000))
	})
}

func TestRecorderClosesPartAt30SecondsWithoutPause(t *testing.T) {
	runRecorderTest(t, func(t *testing.T, recorder *testRecorder, _ *fake.ObjectStore) {
		recorder.deliverSpeech(media.RepChannel, 0, 30_500)

		expected := []provider.RecordedPart{{Index: 0, StartMs: 0, DurationMs: 30_000}, {Index: 1, StartMs: 30_000, DurationMs: 500}}
		assert.Equal(t, expected, recorder.finish(30_500))
	})
}

func TestRecorderUploadsPartsDuringCall(t *testing.T) {
	runRecorderTest(t, func(t *testing.T, recorder *testRecorder, store *fake.ObjectStore) {
		recorder.sleepUntil(16_000)

		actual, err := store.ListPaths()
		require.NoError(t, err)
		assert.Equal(t, []string{"call/parts/00000.wav"}, actual)
	})
}

func TestRecorderRetriesUploadUntilStoreRecovers(t *testing.T) {
	runRecorderTest(t, func(t *testing.T, recorder *testRecorder, store *fake.ObjectStore) {
		store.SetFailure(fake.FailureRefuse)
		recorder.deliverFrame(media.RepChannel, 1, 1000, 1000, loudAudio)
		recorder.sleepUntil(60_000)
		store.SetFailure(fake.FailureNone)
		recorder.finish(61_000)

		assert.Equal(t, []int{1000}, recorder.findLoudFrames(media.RepChannel))
	})
}

func TestRecorderLosesOnlyPartWhoseUploadHangs(t *testing.T) {
	runRecorderTest(t, func(t *testing.T, recorder *testRecorder, store *fake.ObjectStore) {
		store.SetFailure(fake.FailureTimeout)
		recorder.sleepUntil(17_000)
		store.SetFailure(fake.FailureNone)

		expected := []provider.RecordedPart{{Index: 0, DurationMs: 15_000, IsLost: true}, {Index: 1, StartMs: 15_000, DurationMs: 5000}}
		assert.Equal(t, expected, recorder.finish(20_000))
	})
}

func TestRecorderStoresNothingAfterDiscard(t *testing.T) {
	runRecorderTest(t, func(t *testing.T, recorder *testRecorder, store *fake.ObjectStore) {
		store.SetFailure(fake.FailureRefuse)
		recorder.sleepUntil(17_000)

		recorder.Discard()
		store.SetFailure(fake.FailureNone)
		recorder.Resume()
		recorder.deliverSpeech(media.RepChannel, 18_000, 19_000)
		recorder.finish(60_000)

		paths, err := store.ListPaths()
		require.NoError(t, err)
		assert.Empty(t, paths)
	})
}

func TestRecorderReportsTalkTime(t *testing.T) {
	runRecorderTest(t, func(t *testing.T, recorder *testRecorder, _ *fake.ObjectStore) {
		recorder.deliverSpeech(media.RepChannel, 1000, 7000)
		recorder.deliverSpeech(media.ContactChannel, 8000, 12_000)

		// Each turn includes the detector's hangover of 200 ms.
		assert.Equal(t, provider.SpeechActivity{RepMs: 6200, ContactMs: 4200}, recorder.getActivity(14_000))
	})
}

func TestRecorderReportsCurrentMonologue(t *testing.T) {
	for name, test := range map[string]struct{ contactMs, gapMs, expectedMs int }{
		"continues after a 2 s silence":   {contactMs: 0, gapMs: 2000, expectedMs: 11_200},
		"continues after a backchannel":   {contactMs: 1000, gapMs: 2000, expectedMs: 11_200},
		"restarts after a 4 s silence":    {contactMs: 0, gapMs: 4000, expectedMs: 4200},
		"restarts after a contact's turn": {contactMs: 2600, gapMs: 3000, expectedMs: 4200},
	} {
		t.Run(name, func(t *testing.T) {
			runRecorderTest(t, func(t *testing.T, recorder *testRecorder, _ *fake.ObjectStore) {
				recorder.deliverSpeech(media.RepChannel, 1000, 6000)
				recorder.deliverSpeech(media.ContactChannel, 6000, 6000+test.contactMs)
				recorder.deliverSpeech(media.RepChannel, 6000+test.gapMs, 10_000+test.gapMs)

				assert.Equal(t, test.expectedMs, recorder.getActivity(12_000+test.gapMs).MonologueMs)
			})
		})
	}
}

func TestRecorderKeepsMemoryFlatForTwoHours(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		recorder := startRecorder(t, nullStore{})
		// Long frames keep the test short; the buffers do not depend on frame length.
		audio := media.AppendSilence(nil, 8000)
		measureHeapAfter := func(startMs, endMs int) float64 {
			for ms := startMs; ms < endMs; ms += 1000 {
				recorder.deliverFrame(media.RepChannel, 1, ms, ms, audio)
				recorder.deliverFrame(media.ContactChannel, 2, ms, ms, audio)
			}
			var stats runtime.MemStats
			runtime.GC()
			runtime.ReadMemStats(&stats)
			return float64(stats.HeapAlloc)
		}

		// Two hours of audio take 115 MB in µ-law.
		assert.InDelta(t, measureHeapAfter(0, 60_000), measureHeapAfter(60_000, 7_200_000), 2e6)
	})
}
