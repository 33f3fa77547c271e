// Command synthesize writes audio/ from dialogues/. It needs flite and sox, and
// runs in the directory of package script.
package main

import (
	"bytes"
	"fmt"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"strings"

	"ringside/server/dev/fake/script"
	"ringside/server/internal/media/wav"
	"ringside/server/internal/model"
)

var (
	voices = map[model.Speaker]string{model.SpeakerRep: "awb", model.SpeakerContact: "rms"}
	notice = model.Segment{Speaker: model.SpeakerContact, EndMs: 1400, Text: "This call is recorded."}
)

func main() {
	if err := writeAllAudio(); err != nil {
		log.Fatal(err)
	}
}

func writeAllAudio() error {
	paths, err := filepath.Glob("dialogues/*.txt")
	if err != nil {
		return err
	}
	for _, path := range paths {
		dialogue, err := os.ReadFile(path)
		if err != nil {
			return err
		}
		if err := writeAudio(strings.TrimSuffix(filepath.Base(path), ".txt"), script.ParseDialogue(string(dialogue))); err != nil {
			return err
		}
	}
	return writeAudio("notice", []model.Segment{notice})
}

func writeAudio(name string, segments []model.Segment) error {
	audio := bytes.Repeat([]byte{script.SilentSample}, segments[len(segments)-1].EndMs*script.SamplesPerMs)
	for _, segment := range segments {
		speech, err := synthesizeSegment(segment)
		if err != nil {
			return fmt.Errorf("synthesize %s at %d ms: %w", name, segment.StartMs, err)
		}
		copy(audio[segment.StartMs*script.SamplesPerMs:segment.EndMs*script.SamplesPerMs], speech)
	}
	return os.WriteFile(filepath.Join("audio", name+".ulaw"), audio, 0o644)
}

// synthesizeSegment returns µ-law speech that is stretched to the segment's duration.
func synthesizeSegment(segment model.Segment) ([]byte, error) {
	file, err := exec.Command("flite", "-voice", voices[segment.Speaker], "-t", segment.Text, "-o", "/dev/stdout").Output()
	if err != nil {
		return nil, fmt.Errorf("run flite: %w", err)
	}
	speech, err := wav.Decode(file)
	if err != nil {
		return nil, err
	}
	tempo := float64(speech.DurationMs()) / float64(segment.EndMs-segment.StartMs)
	sox := exec.Command("sox", "--no-dither", "-t", "wav", "-", "-t", "ul", "-r", "8000", "-",
		"gain", "-3", "tempo", "-s", fmt.Sprint(tempo))
	sox.Stdin = bytes.NewReader(file)
	return sox.Output()
}
