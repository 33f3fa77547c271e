package llm

import (
	"context"

	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

var discSchema = newObjectSchema(
	field{"d", scoreSchema}, field{"i", scoreSchema}, field{"s", scoreSchema}, field{"c", scoreSchema},
	field{"phrases", newArraySchema(textSchema, 4)},
)

// BuildDiscProfile implements provider.Analyst. The model reads only what the
// contact said.
func (a *Analyst) BuildDiscProfile(ctx context.Context, request provider.DiscRequest) (provider.DiscEstimate, error) {
	var lines []string
	for _, transcript := range request.Transcripts {
		for _, segment := range transcript {
			if segment.Speaker == model.SpeakerContact {
				lines = append(lines, splitLine(segment.Text)...)
			}
		}
	}
	lines = sampleLines(lines, a.countFreeBytes(buildDiscPrompt(nil)))

	var estimate provider.DiscEstimate
	if err := a.requestReply(ctx, buildDiscPrompt(lines), &estimate); err != nil {
		return provider.DiscEstimate{}, err
	}
	return estimate, nil
}

func buildDiscPrompt(lines []string) prompt {
	return prompt{
		name: "disc_profile", schema: discSchema,
		system: renderTemplate("disc.system", nil), user: renderTemplate("disc.user", lines),
	}
}

// sampleLines takes evenly spaced lines that fit in maxBytes. A style shows
// throughout the calls, so a sample serves it better than their beginning.
func sampleLines(lines []string, maxBytes int) []string {
	for stride := 1; stride <= len(lines); stride++ {
		var sample []string
		for index := 0; index < len(lines); index += stride {
			sample = append(sample, lines[index])
		}
		if countFittingLines(sample, maxBytes) == len(sample) {
			return sample
		}
	}
	return nil
}
