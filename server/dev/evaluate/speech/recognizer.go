package speech

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"time"

	"ringside/server/dev/fake"
	"ringside/server/internal/media/wav"
	"ringside/server/internal/provider"
	speechadapter "ringside/server/internal/provider/speech"
)

// placeholderWordsPerSecond gives every utterance at least one word.
const placeholderWordsPerSecond = 3

// startTranscriber returns the production Transcriber for the files of directory.
func startTranscriber(directory string) (transcriber provider.Transcriber, stop func(), err error) {
	server := httptest.NewServer(http.HandlerFunc(serveUntimedTranscription))
	config := speechadapter.Config{URL: server.URL, Timeout: time.Minute}
	transcriber, err = speechadapter.NewTranscriber(config, &fake.ObjectStore{Directory: directory})
	return transcriber, server.Close, err
}

// serveUntimedTranscription stands in for the least exact recognizer: one segment
// that spans the whole request. All timing thus comes from production code.
func serveUntimedTranscription(writer http.ResponseWriter, request *http.Request) {
	audio, err := readRequestAudio(request)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	durationSec := audio.DurationMs()/1000 + 1
	fmt.Fprintf(writer, `{"segments": [{"start": 0, "end": %d, "text": %q}]}`,
		durationSec, strings.Repeat("word ", durationSec*placeholderWordsPerSecond))
}

func readRequestAudio(request *http.Request) (wav.Audio, error) {
	upload, _, err := request.FormFile("file")
	if err != nil {
		return wav.Audio{}, err
	}
	defer upload.Close()
	file, err := io.ReadAll(upload)
	if err != nil {
		return wav.Audio{}, err
	}
	return wav.Decode(file)
}
