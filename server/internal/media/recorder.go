package media

import (
	"bytes"
	"context"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/zaf/g711"

	"ringside/server/internal/media/wav"
	"ringside/server/internal/provider"
)

const (
	commitInterval      = time.Second
	minUploadRetryDelay = 500 * time.Millisecond
	maxUploadRetryDelay = 10 * time.Second
)

// RecorderOptions say where a Recorder puts its results.
type RecorderOptions struct {
	Store         provider.ObjectStore
	StoragePrefix string
	// UploadTimeout limits all attempts to upload one part. A part lasts 15 s or
	// more, so this also bounds the parts that an outage keeps in memory.
	UploadTimeout time.Duration
	// OnEvent receives EventSpeechActivity and EventPartRecorded, possibly from
	// several goroutines at once.
	OnEvent func(provider.CallEvent)
}

// Recorder records two channels on one timeline and uploads them in parts. It
// starts paused. Only WaitForUploads waits for storage.
type Recorder struct {
	options       RecorderOptions
	uploadCtx     context.Context
	cancelUploads context.CancelFunc
	stopped       chan struct{}
	group         sync.WaitGroup

	mutex       sync.Mutex
	startedAt   time.Time
	isRecording bool
	isStopped   bool
	timeline    timeline
}

// NewRecorder returns a Recorder whose uploads are given up when ctx ends.
func NewRecorder(ctx context.Context, options RecorderOptions) *Recorder {
	r := &Recorder{options: options, stopped: make(chan struct{})}
	r.uploadCtx, r.cancelUploads = context.WithCancel(ctx)
	return r
}

// Resume records from now on. The first call starts the timeline. It has no
// effect after Stop or Discard.
func (r *Recorder) Resume() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.isStopped {
		return
	}
	r.isRecording = true
	if r.startedAt.IsZero() {
		r.startedAt = time.Now()
		r.group.Go(r.commitPeriodically)
	}
}

// Pause records silence until Resume.
func (r *Recorder) Pause() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isRecording = false
}

// WriteFrame records a frame that has just arrived.
func (r *Recorder) WriteFrame(channel Channel, frame Frame) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.isRecording {
		r.timeline.writeFrame(channel, frame, r.getClockPosition())
	}
}

// Stop closes the last part and returns the number of parts. Each of them gets
// an EventPartRecorded.
func (r *Recorder) Stop() int {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if !r.isStopped && !r.startedAt.IsZero() {
		r.startUploads(r.timeline.commitAll(r.getClockPosition()))
	}
	r.markStopped()
	return r.timeline.partCount
}

// Discard stops for good and drops the audio that is not yet uploaded. A part
// whose upload it interrupts is reported as lost.
func (r *Recorder) Discard() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.markStopped()
	r.cancelUploads()
}

// WaitForUploads follows Stop or Discard, and returns after the last event.
func (r *Recorder) WaitForUploads() {
	r.group.Wait()
	r.cancelUploads()
}

func (r *Recorder) markStopped() {
	if !r.isStopped {
		close(r.stopped)
	}
	r.isStopped, r.isRecording = true, false
	r.timeline.channels = [channelCount][]byte{}
}

func (r *Recorder) getClockPosition() int {
	return countSamples(time.Since(r.startedAt))
}

func (r *Recorder) commitPeriodically() {
	for ticks := time.Tick(commitInterval); ; {
		select {
		case <-r.stopped:
			return
		case <-ticks:
		}
		if activity, ok := r.commitSettledAudio(); ok {
			r.options.OnEvent(provider.CallEvent{Type: provider.EventSpeechActivity, Activity: activity})
		}
	}
}

// commitSettledAudio leaves the last maxDrift samples open for late frames.
func (r *Recorder) commitSettledAudio() (provider.SpeechActivity, bool) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.isStopped {
		return provider.SpeechActivity{}, false
	}
	r.startUploads(r.timeline.commitUntil(r.getClockPosition() - maxDrift))
	return r.timeline.meter.activity, true
}

// startUploads gives each part a goroutine, so that retries of an earlier part
// do not delay the last one, for which the feedback waits.
func (r *Recorder) startUploads(parts []part) {
	for _, closed := range parts {
		r.group.Go(func() {
			err := r.uploadPart(closed)
			if err != nil && r.uploadCtx.Err() == nil {
				slog.ErrorContext(r.uploadCtx, "recording part is lost", "error", err)
			}
			r.options.OnEvent(provider.CallEvent{Type: provider.EventPartRecorded, Part: provider.RecordedPart{
				Index:      closed.index,
				StartMs:    countMilliseconds(closed.start),
				DurationMs: countMilliseconds(len(closed.channels[RepChannel])),
				IsLost:     err != nil,
			}})
		})
	}
}

func (r *Recorder) uploadPart(closed part) error {
	ctx, cancel := context.WithTimeout(r.uploadCtx, r.options.UploadTimeout)
	defer cancel()
	path := provider.BuildPartPath(r.options.StoragePrefix, closed.index)
	for delay := minUploadRetryDelay; ; delay = min(2*delay, maxUploadRetryDelay) {
		// Between attempts the part stays in µ-law, at half the size.
		err := r.options.Store.PutObject(ctx, path, bytes.NewReader(encodePart(closed)))
		if err == nil || Sleep(ctx, delay) != nil {
			return err
		}
	}
}

// encodePart decodes straight into the file, which is then the only allocation.
func encodePart(closed part) []byte {
	repAudio, contactAudio := closed.channels[RepChannel], closed.channels[ContactChannel]
	file := slices.Grow(wav.EncodeHeader(SampleRate, channelCount, len(repAudio)), len(repAudio)*channelCount*wav.BytesPerSample)
	for index, repSample := range repAudio {
		file = wav.AppendSamples(file, []int16{g711.DecodeUlawFrame(repSample), g711.DecodeUlawFrame(contactAudio[index])})
	}
	return file
}
