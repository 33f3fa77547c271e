package speech

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"math"
	"mime/multipart"
	"net/http"
	"regexp"

	"ringside/server/internal/media/wav"
	"ringside/server/internal/model"
	"ringside/server/internal/plaintext"
	"ringside/server/internal/scoring"
)

const (
	maxResponseBytes = 4 << 20
	// maxErrorLength limits how much of the server's error message is reported.
	maxErrorLength = 200
)

// annotationPattern matches a recognizer's descriptions of sounds, such as
// "[BLANK_AUDIO]" and "(coughs)", and NUL, which PostgreSQL does not store.
var annotationPattern = regexp.MustCompile(`\[[^\]]*\]|\([\pL ]*\)|\*[\pL ]+\*|[♪\x00]`)

type transcriptionResponse struct {
	// Error is a string from whisper.cpp and an object from other servers.
	Error    any    `json:"error"`
	Text     string `json:"text"`
	Segments []struct {
		StartSec float64 `json:"start"`
		EndSec   float64 `json:"end"`
		Text     string  `json:"text"`
	} `json:"segments"`
}

// requestTranscription returns the server's segments for audio, with no speaker.
func (t *Transcriber) requestTranscription(ctx context.Context, audio wav.Audio) ([]model.Segment, error) {
	request, err := t.buildRequest(ctx, audio)
	if err != nil {
		return nil, err
	}
	response, err := t.httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()

	var body transcriptionResponse
	decodeErr := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&body)
	switch {
	// whisper.cpp reports its errors with status 200.
	case body.Error != nil:
		return nil, fmt.Errorf("speech server returned status %d with error %.*s",
			response.StatusCode, maxErrorLength, fmt.Sprint(body.Error))
	case response.StatusCode != http.StatusOK:
		return nil, fmt.Errorf("speech server returned status %d", response.StatusCode)
	case decodeErr != nil:
		return nil, fmt.Errorf("decode speech server response: %w", decodeErr)
	case len(body.Segments) == 0 && extractSpokenText(body.Text) != "":
		return nil, errors.New("speech server returned text without segments, expected verbose_json")
	}
	return convertSegments(body, audio.DurationMs()), nil
}

func (t *Transcriber) buildRequest(ctx context.Context, audio wav.Audio) (*http.Request, error) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range map[string]string{
		"model":           t.config.Model,
		"language":        t.config.Language,
		"response_format": "verbose_json",
		// Without these, whisper.cpp cuts segments inside words and runs the model twice.
		"split_on_word":             "true",
		"max_len":                   "10000",
		"no_language_probabilities": "true",
	} {
		if err := form.WriteField(name, value); err != nil {
			return nil, err
		}
	}
	file, err := form.CreateFormFile("file", "speech.wav")
	if err != nil {
		return nil, err
	}
	if _, err := file.Write(wav.Encode(audio)); err != nil {
		return nil, err
	}
	if err := form.Close(); err != nil {
		return nil, err
	}

	request, err := http.NewRequestWithContext(ctx, http.MethodPost, t.endpoint, &body)
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", form.FormDataContentType())
	if t.config.APIKey != "" {
		request.Header.Set("Authorization", "Bearer "+t.config.APIKey)
	}
	return request, nil
}

// convertSegments limits times to the audio and drops segments without words.
// Whisper pads its input to 30 s and can time a segment inside that padding.
func convertSegments(body transcriptionResponse, durationMs int) []model.Segment {
	convertTime := func(seconds float64) int { return int(min(max(math.Round(seconds*1000), 0), float64(durationMs))) }
	var segments []model.Segment
	for _, segment := range body.Segments {
		if text := extractSpokenText(segment.Text); text != "" {
			segments = append(segments, model.Segment{
				StartMs: convertTime(segment.StartSec), EndMs: convertTime(segment.EndSec), Text: text,
			})
		}
	}
	return segments
}

// extractSpokenText returns the spoken words of text, or "" when it has none.
func extractSpokenText(text string) string {
	spoken := annotationPattern.ReplaceAllString(text, " ")
	if len(scoring.SplitWords(spoken)) == 0 {
		return ""
	}
	return plaintext.CollapseSpace(spoken)
}
