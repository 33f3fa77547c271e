package simulated

import (
	"encoding/json"
	"io"
	"math"
	"net/http"
	"strings"
	"time"

	"ringside/server/internal/media/wav"
)

const (
	speechSlotCount = 2
	// speechSpeed is the multiple of real time at which one slot transcribes.
	speechSpeed    = 10
	wordsPerMinute = 150
)

var vocabulary = strings.Fields(`Our dispatchers plan the routes every morning and then drivers call with
changes, which probably costs us about six hours a week before anybody even looks at the customer complaints.`)

// buildText returns wordCount words of ordinary length.
func buildText(wordCount int) string {
	words := make([]string, wordCount)
	for index := range words {
		words[index] = vocabulary[index%len(vocabulary)]
	}
	return strings.Join(words, " ")
}

// SpeechServer charges for all of the audio that it is sent, silence included.
type SpeechServer struct{ slots }

// NewSpeechServer returns a handler of POST /v1/audio/transcriptions.
func NewSpeechServer() *SpeechServer {
	return &SpeechServer{slots{occupied: make(chan struct{}, speechSlotCount)}}
}

func (s *SpeechServer) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	audio, err := readUploadedAudio(request)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	duration := time.Duration(audio.DurationMs()) * time.Millisecond
	s.chargeTime(request.Context(), duration/speechSpeed)

	// A request holds one of the two speakers, and so half of the words.
	text := buildText(int(math.Ceil(duration.Minutes() * wordsPerMinute / 2)))
	segment := map[string]any{"start": 0, "end": duration.Seconds(), "text": text}
	_ = json.NewEncoder(writer).Encode(map[string]any{"segments": []any{segment}})
}

func readUploadedAudio(request *http.Request) (wav.Audio, error) {
	file, _, err := request.FormFile("file")
	if err != nil {
		return wav.Audio{}, err
	}
	defer file.Close()
	content, err := io.ReadAll(file)
	if err != nil {
		return wav.Audio{}, err
	}
	return wav.Decode(content)
}
