package media_test

import (
	"bytes"
	"context"
	"io"
	"slices"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake"
	"ringside/server/internal/media"
	"ringside/server/internal/media/wav"
	"ringside/server/internal/provider"
)

var (
	loudAudio   = bytes.Repeat([]byte{0x20, 0xA0}, 80)
	silentAudio = media.AppendSilence(nil, 160)
)

// testRecorder is a recording Recorder on the virtual clock of synctest.
type testRecorder struct {
	*media.Recorder
	t         *testing.T
	store     provider.ObjectStore
	startedAt time.Time

	mutex    sync.Mutex
	parts    []provider.RecordedPart
	activity provider.SpeechActivity
}

func runRecorderTest(t *testing.T, test func(*testing.T, *testRecorder, *fake.ObjectStore)) {
	t.Helper()
	store := &fake.ObjectStore{Directory: t.TempDir()}
	synctest.Test(t, func(t *testing.T) { test(t, startRecorder(t, store), store) })
}

func startRecorder(t *testing.T, store provider.ObjectStore) *testRecorder {
	r := &testRecorder{t: t, store: store, startedAt: time.Now()}
	r.Recorder = media.NewRecorder(t.Context(), media.RecorderOptions{
		Store: store, StoragePrefix: "call/", UploadTimeout: 2 * time.Minute,
		OnEvent: func(event provider.CallEvent) {
			r.mutex.Lock()
			defer r.mutex.Unlock()
			if event.Type == provider.EventPartRecorded {
				r.parts = append(r.parts, event.Part)
			} else {
				r.activity = event.Activity
			}
		},
	})
	r.Resume()
	t.Cleanup(r.Discard)
	return r
}

func (r *testRecorder) sleepUntil(elapsedMs int) {
	time.Sleep(time.Until(r.startedAt.Add(time.Duration(elapsedMs) * time.Millisecond)))
	synctest.Wait()
}

// deliverFrame delivers at arrivalMs a frame with the timestamp of timestampMs.
func (r *testRecorder) deliverFrame(channel media.Channel, ssrc uint32, arrivalMs, timestampMs int, audio []byte) {
	r.sleepUntil(arrivalMs)
	r.WriteFrame(channel, media.Frame{SSRC: ssrc, Timestamp: uint32(timestampMs * 8), Payload: audio})
}

// deliverSpeech delivers frames on time, with the level dips that speech has.
func (r *testRecorder) deliverSpeech(channel media.Channel, startMs, endMs int) {
	for ms := startMs; ms < endMs; ms += 20 {
		audio := loudAudio
		if ms%200 == 100 {
			audio = silentAudio
		}
		r.deliverFrame(channel, 1, ms, ms, audio)
	}
}

// finish stops at elapsedMs and returns the reported parts in order.
func (r *testRecorder) finish(elapsedMs int) []provider.RecordedPart {
	r.sleepUntil(elapsedMs)
	partCount := r.Stop()
	r.WaitForUploads()
	require.Len(r.t, r.parts, partCount)
	slices.SortFunc(r.parts, func(a, b provider.RecordedPart) int { return a.Index - b.Index })
	return r.parts
}

func (r *testRecorder) getActivity(elapsedMs int) provider.SpeechActivity {
	r.sleepUntil(elapsedMs)
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.activity
}

// findLoudFrames returns the start, in milliseconds, of each stored loud frame.
func (r *testRecorder) findLoudFrames(channel media.Channel) []int {
	var samples []int16
	for _, part := range r.parts {
		object, err := r.store.OpenObject(r.t.Context(), provider.BuildPartPath("call/", part.Index))
		require.NoError(r.t, err)
		file, err := io.ReadAll(object)
		require.NoError(r.t, err)
		require.NoError(r.t, object.Close())
		audio, err := wav.Decode(file)
		require.NoError(r.t, err)
		samples = append(samples, audio.Channels[channel]...)
	}
	var startsMs []int
	for index := 0; index < len(samples); index++ {
		if samples[index] != 0 {
			startsMs = append(startsMs, index/8)
			index += 159
		}
	}
	return startsMs
}

// nullStore accepts and forgets every object.
type nullStore struct{ provider.ObjectStore }

func (nullStore) PutObject(context.Context, string, io.ReadSeeker) error { return nil }
