package seed

import (
	"math/rand/v2"
	"strings"

	"ringside/server/dev/fake/script"
	"ringside/server/internal/model"
)

const (
	objectionProbability = 0.8
	contactPauseMs       = 600
	interruptionMs       = 900
)

// stage is a step of a call, as lines for script.ParseDialogue.
type stage struct {
	// One exchange is chosen from strong or from weak, by the rep's skill.
	strong, weak []string
}

func (s stage) chooseExchange(random *rand.Rand, isStrong bool) string {
	if isStrong {
		return chooseElement(random, s.strong)
	}
	return chooseElement(random, s.weak)
}

func chooseElement[T any](random *rand.Rand, elements []T) T {
	return elements[random.IntN(len(elements))]
}

// composeDialogue returns a call with contact, by a rep whose skill is from 0 to 1.
func composeDialogue(random *rand.Rand, contact prospect, skill float64) ([]model.Segment, model.Outcome) {
	var exchanges []string
	for _, stage := range discoveryStages {
		exchanges = append(exchanges, stage.chooseExchange(random, random.Float64() < skill))
	}
	outcome := model.OutcomeFollowUp
	if random.Float64() < objectionProbability {
		objection := chooseElement(random, objections)
		exchanges = append(exchanges, objection.line, objection.chooseExchange(random, random.Float64() < skill))
		outcome = objection.outcomeWithoutMeeting
	}
	hasMeeting := random.Float64() < skill
	if hasMeeting {
		outcome = model.OutcomeMeetingBooked
	}
	exchanges = append(exchanges, closingStage.chooseExchange(random, hasMeeting))

	firstName, _, _ := strings.Cut(contact.name, " ")
	dialogue := strings.NewReplacer(
		"{name}", firstName, "{trucks}", contact.truckCount, "{budget}", contact.budget,
		"{priority}", chooseElement(random, prioritiesByStyle[contact.style]),
		"{problem}", chooseElement(random, problems),
		"{day}", chooseElement(random, []string{"Monday", "Tuesday", "Wednesday", "Thursday"}),
	).Replace(strings.Join(exchanges, "\n"))
	return adjustTiming(random, script.ParseDialogue(dialogue), skill), outcome
}

// adjustTiming makes a less skilled rep speak faster, reply sooner and interrupt more.
func adjustTiming(random *rand.Rand, segments []model.Segment, skill float64) []model.Segment {
	repDurationFactor := 0.78 + 0.22*skill + 0.1*random.Float64()
	repPauseMs := 200 + int(600*skill) + random.IntN(250)
	endMs := 0
	for index := range segments {
		segment := &segments[index]
		durationMs, pauseMs := segment.EndMs-segment.StartMs, contactPauseMs
		if segment.Speaker == model.SpeakerRep {
			durationMs, pauseMs = int(float64(durationMs)*repDurationFactor), repPauseMs
			if index > 0 && random.Float64() < 0.07*(1-skill) {
				pauseMs = -interruptionMs
			}
		}
		segment.StartMs = endMs + pauseMs
		segment.EndMs = segment.StartMs + durationMs
		endMs = segment.EndMs
	}
	return segments
}
