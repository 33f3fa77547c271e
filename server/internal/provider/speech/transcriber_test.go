package speech_test

import (
	"bytes"
	"io"
	"math"
	"net/http"
	"net/http/httptest"
	"net/url"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake"
	"ringside/server/internal/media/wav"
	"ringside/server/internal/model"
	"ringside/server/internal/provider/speech"
)

const helloResponse = `{"segments": [{"start": 0, "end": 30, "text": " Hello."}]}`

// createChannel returns 5 s of silence with sound from startMs to endMs.
func createChannel(startMs, endMs int) []int16 {
	samples := make([]int16, 5*8000)
	for index := startMs * 8; index < endMs*8; index++ {
		samples[index] = int16(8000 * math.Sin(float64(index)/4))
	}
	return samples
}

var (
	silence     = createChannel(0, 0)
	repOnlyPart = wav.Audio{SampleRate: 8000, Channels: [][]int16{createChannel(1000, 2000), silence}}
)

func transcribePart(t *testing.T, part wav.Audio, config speech.Config, handler http.HandlerFunc) ([]model.Segment, error) {
	t.Helper()
	server := httptest.NewServer(handler)
	defer server.Close()
	store := &fake.ObjectStore{Directory: t.TempDir()}
	require.NoError(t, store.PutObject(t.Context(), "part.wav", bytes.NewReader(wav.Encode(part))))
	config.URL = server.URL + config.URL
	transcriber, err := speech.NewTranscriber(config, store)
	require.NoError(t, err)
	return transcriber.TranscribeAudio(t.Context(), "part.wav")
}

func TestNewTranscriberRefusesURLWithoutScheme(t *testing.T) {
	_, err := speech.NewTranscriber(speech.Config{URL: "speech.example.com:8080"}, nil)

	assert.EqualError(t, err, "TRANSCRIBER_URL must be an http or https URL")
}

func respondWith(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}
}

func TestTranscribeAudioRequestsBothChannelsInParallel(t *testing.T) {
	part := wav.Audio{SampleRate: 8000, Channels: [][]int16{createChannel(3000, 4000), createChannel(1000, 2000)}}
	var arrivals sync.WaitGroup
	arrivals.Add(2)

	actual, err := transcribePart(t, part, speech.Config{}, func(writer http.ResponseWriter, request *http.Request) {
		arrivals.Done()
		arrivals.Wait()
		respondWith(http.StatusOK, helloResponse)(writer, request)
	})

	require.NoError(t, err)
	assert.Equal(t, []model.Segment{
		{Speaker: "contact", StartMs: 1000, EndMs: 2000, Text: "Hello."},
		{Speaker: "rep", StartMs: 3000, EndMs: 4000, Text: "Hello."},
	}, actual)
}

// recordRequest returns the request that transcribes repOnlyPart, with its form parsed.
func recordRequest(t *testing.T, config speech.Config) *http.Request {
	t.Helper()
	requests := make(chan *http.Request, 1)
	_, err := transcribePart(t, repOnlyPart, config, func(writer http.ResponseWriter, request *http.Request) {
		assert.NoError(t, request.ParseMultipartForm(1<<20))
		requests <- request
		respondWith(http.StatusOK, helloResponse)(writer, request)
	})
	require.NoError(t, err)
	return <-requests
}

func TestTranscribeAudioSendsSettings(t *testing.T) {
	actual := recordRequest(t, speech.Config{URL: "/v1/", APIKey: "key", Model: "base", Language: "en"})

	assert.Equal(t, "/v1/audio/transcriptions", actual.URL.Path)
	assert.Equal(t, "Bearer key", actual.Header.Get("Authorization"))
	assert.Equal(t,
		"language=en&max_len=10000&model=base&no_language_probabilities=true&response_format=verbose_json&split_on_word=true",
		url.Values(actual.MultipartForm.Value).Encode())
}

func TestTranscribeAudioSends16kHzMonoFile(t *testing.T) {
	upload, _, err := recordRequest(t, speech.Config{}).FormFile("file")
	require.NoError(t, err)

	actual, err := io.ReadAll(upload)

	require.NoError(t, err)
	assert.Equal(t, wav.EncodeHeader(16000, 1, 80000), actual[:wav.HeaderSize])
}

func TestTranscribeAudioSendsNoRequestForSilence(t *testing.T) {
	var requestCount atomic.Int32
	part := wav.Audio{SampleRate: 8000, Channels: [][]int16{silence, silence}}

	actual, err := transcribePart(t, part, speech.Config{}, func(http.ResponseWriter, *http.Request) { requestCount.Add(1) })

	require.NoError(t, err)
	assert.Empty(t, actual)
	assert.Zero(t, requestCount.Load())
}

func TestTranscribeAudioDropsSegmentsThatAreNotSpeech(t *testing.T) {
	for name, segment := range map[string]string{
		"in silence":       `{"start": 3, "end": 5, "text": "Thanks for watching."}`,
		"beyond the part":  `{"start": 20, "end": 1e30, "text": "Bye."}`,
		"reversed times":   `{"start": 2, "end": 1, "text": "Bye."}`,
		"sound annotation": `{"start": 1, "end": 2, "text": " [BLANK_AUDIO] (coughs) ..."}`,
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := transcribePart(t, repOnlyPart, speech.Config{}, respondWith(http.StatusOK, `{"segments": [`+segment+`]}`))
			require.NoError(t, err)
			assert.Empty(t, actual)
		})
	}
}

func TestTranscribeAudioReportsServerFailure(t *testing.T) {
	for expected, handler := range map[string]http.HandlerFunc{
		"status 200 with error failed to read": respondWith(http.StatusOK, `{"error": "failed to read"}`),
		"status 503":                           respondWith(http.StatusServiceUnavailable, "busy"),
		"decode speech server response":        respondWith(http.StatusOK, "<html>"),
		"text without segments":                respondWith(http.StatusOK, `{"text": "Hello."}`),
	} {
		t.Run(expected, func(t *testing.T) {
			_, err := transcribePart(t, repOnlyPart, speech.Config{}, handler)
			assert.ErrorContains(t, err, expected)
		})
	}
}

func TestTranscribeAudioTimesOut(t *testing.T) {
	_, err := transcribePart(t, repOnlyPart, speech.Config{Timeout: 50 * time.Millisecond},
		func(_ http.ResponseWriter, request *http.Request) {
			_, _ = io.Copy(io.Discard, request.Body)
			<-request.Context().Done()
		})

	assert.ErrorContains(t, err, "Timeout exceeded")
}

func TestTranscribeAudioRefusesMonoPart(t *testing.T) {
	_, err := transcribePart(t, wav.Audio{SampleRate: 8000, Channels: [][]int16{silence}}, speech.Config{}, nil)

	assert.EqualError(t, err, "read recording part: 1 channels at 8000 Hz, expected 2 at 8000 Hz")
}
