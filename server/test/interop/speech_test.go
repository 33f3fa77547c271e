//go:build interop

package interop

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ringside/server/internal/media/vad"
	"ringside/server/internal/media/wav"
)

const (
	modelDirectory = "/usr/share/pocketsphinx/model/en-us"
	// utteranceMarginMs keeps the quiet start and end of an utterance.
	utteranceMarginMs = 150
)

// recognizedSegment has the fields of a speech server's verbose_json segment.
type recognizedSegment struct {
	Start float64 `json:"start"`
	End   float64 `json:"end"`
	Text  string  `json:"text"`
}

func runCommand(ctx context.Context, name string, arguments ...string) error {
	if output, err := exec.CommandContext(ctx, name, arguments...).CombinedOutput(); err != nil {
		return fmt.Errorf("%s: %w: %s", name, err, output)
	}
	return nil
}

// resampleFile returns the samples of a mono WAV file at sampleRate.
func resampleFile(t *testing.T, path string, sampleRate int) []int16 {
	t.Helper()
	resampledPath := filepath.Join(t.TempDir(), "resampled.wav")
	require.NoError(t, runCommand(t.Context(), "sox", "--no-dither", path, "--rate", fmt.Sprint(sampleRate), resampledPath))
	file, err := os.ReadFile(resampledPath)
	require.NoError(t, err)
	audio, err := wav.Decode(file)
	require.NoError(t, err)
	return audio.Channels[0]
}

// synthesizeSpeech returns 8 kHz samples of text, in the flite voice that
// pocketsphinx recognizes best.
func synthesizeSpeech(t *testing.T, text string) []int16 {
	t.Helper()
	path := filepath.Join(t.TempDir(), "speech.wav")
	require.NoError(t, runCommand(t.Context(), "flite", "-voice", "rms", "-t", text, "-o", path))
	return resampleFile(t, path, 8000)
}

func buildSilence(durationMs int) []int16 {
	return make([]int16, durationMs*8)
}

func writeAudioFile(t *testing.T, pieces ...[]int16) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "audio.wav")
	require.NoError(t, os.WriteFile(path, wav.Encode(wav.Audio{SampleRate: 8000, Channels: [][]int16{slices.Concat(pieces...)}}), 0o600))
	return path
}

// serveTranscription is a speech server in front of pocketsphinx.
func serveTranscription(writer http.ResponseWriter, request *http.Request) {
	segments, err := transcribeUpload(request)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
		return
	}
	_ = json.NewEncoder(writer).Encode(map[string]any{"segments": segments})
}

func transcribeUpload(request *http.Request) ([]recognizedSegment, error) {
	upload, _, err := request.FormFile("file")
	if err != nil {
		return nil, err
	}
	defer upload.Close()
	file, readErr := io.ReadAll(upload)
	audio, decodeErr := wav.Decode(file)
	if err := errors.Join(readErr, decodeErr); err != nil {
		return nil, err
	}
	samples := audio.Channels[0]
	return recognizeSpeech(request.Context(), samples, findUtterances(samples))
}

// findUtterances takes 16 kHz samples.
func findUtterances(samples []int16) []vad.Interval {
	var decimated []int16
	for pair := range slices.Chunk(samples, 2) {
		decimated = append(decimated, pair[0])
	}
	return vad.FindCallSpeech([2][]int16{decimated, make([]int16, len(decimated))})[0]
}

// recognizeSpeech decodes 16 kHz samples one utterance at a time, which is far
// more accurate than pocketsphinx's continuous mode.
func recognizeSpeech(ctx context.Context, samples []int16, utterances []vad.Interval) ([]recognizedSegment, error) {
	directory, err := os.MkdirTemp("", "pocketsphinx-")
	if err != nil {
		return nil, err
	}
	defer os.RemoveAll(directory)

	var control []byte
	for index, utterance := range utterances {
		start, end := max(utterance.StartMs-utteranceMarginMs, 0)*16, min((utterance.EndMs+utteranceMarginMs)*16, len(samples))
		if err := os.WriteFile(filepath.Join(directory, fmt.Sprint(index, ".raw")), wav.AppendSamples(nil, samples[start:end]), 0o600); err != nil {
			return nil, err
		}
		control = fmt.Appendln(control, index)
	}
	lines, err := runPocketsphinx(ctx, directory, control)
	if err != nil {
		return nil, err
	}

	segments := []recognizedSegment{}
	for index, utterance := range utterances {
		text, _, _ := strings.Cut(lines[index], "(")
		segments = append(segments, recognizedSegment{float64(utterance.StartMs) / 1000, float64(utterance.EndMs) / 1000, strings.TrimSpace(text)})
	}
	return segments, nil
}

// runPocketsphinx returns one line, "TEXT (NAME SCORE)", for each name in control.
func runPocketsphinx(ctx context.Context, directory string, control []byte) ([]string, error) {
	controlPath, resultPath := filepath.Join(directory, "control"), filepath.Join(directory, "result")
	if err := os.WriteFile(controlPath, control, 0o600); err != nil {
		return nil, err
	}
	// -maxhmmpf and -fwdflat trade a little accuracy for less CPU time.
	err := runCommand(ctx, "pocketsphinx_batch", "-adcin", "yes", "-cepdir", directory, "-cepext", ".raw",
		"-maxhmmpf", "3000", "-fwdflat", "no", "-ctl", controlPath, "-hyp", resultPath, "-hmm", modelDirectory+"/en-us",
		"-lm", modelDirectory+"/en-us.lm.bin", "-dict", modelDirectory+"/cmudict-en-us.dict")
	if err != nil {
		return nil, err
	}
	result, err := os.ReadFile(resultPath)
	return strings.Split(string(result), "\n"), err
}
