package seed

import (
	"math/rand/v2"
	"time"

	"github.com/google/uuid"

	"ringside/server/dev/fake/script"
	"ringside/server/internal/model"
)

const historyDayCount = 90

// plannedCall is a call to place now and then move to startedAt.
type plannedCall struct {
	id            uuid.UUID
	prospectIndex int
	startedAt     time.Time
	script        script.Script
	outcome       *model.Outcome
}

// scriptedCalls are the test logins' calls from the fake CallProvider's catalog.
var scriptedCalls = []struct {
	number        string
	prospectIndex int
	age           time.Duration
	outcome       *model.Outcome
}{
	{script.NumberDiscovery, 0, 25 * time.Minute, new(model.OutcomeMeetingBooked)},
	{script.NumberPriceObjection, 2, 70 * time.Minute, new(model.OutcomeFollowUp)},
	{script.NumberNoAnswer, 5, 95 * time.Minute, nil},
	{script.NumberSecondDiscovery, 1, 140 * time.Minute, new(model.OutcomeMeetingBooked)},
	{script.NumberVoicemail, 3, 190 * time.Minute, nil},
	{script.NumberTooShort, 4, 49 * time.Hour, nil},
	{script.NumberBusy, 6, 98 * time.Hour, nil},
	{script.NumberMissingNotice, 7, 143 * time.Hour, nil},
	{script.NumberNoAnswer, 8, 290 * time.Hour, nil},
}

// planCalls returns the same dialogues for the same randomSeed.
func planCalls(caller member, randomSeed uint64, now time.Time) []plannedCall {
	random := rand.New(rand.NewPCG(randomSeed, 0))
	var planned []plannedCall
	for index := range caller.composedCallCount {
		// Squaring puts enough calls into the last 7 days for a benchmark.
		relativeAge := computeSquare(float64(index) / float64(caller.composedCallCount))
		ageInDays := 1 + int(relativeAge*(historyDayCount-1))
		skill := caller.finalSkill + (caller.initialSkill-caller.finalSkill)*relativeAge
		// Squaring gives some contacts many calls and others one, so DISC confidence varies.
		prospectIndex := int(computeSquare(random.Float64()) * calledProspectCount)
		segments, outcome := composeDialogue(random, prospects[prospectIndex], skill)
		planned = append(planned, plannedCall{
			id: uuid.New(), prospectIndex: prospectIndex, script: script.Script{Segments: segments}, outcome: &outcome,
			startedAt: time.Date(now.Year(), now.Month(), now.Day()-ageInDays, 9+index%8, random.IntN(55), 0, 0, now.Location()),
		})
	}
	if !caller.isTestLogin {
		return planned
	}
	for _, call := range scriptedCalls {
		planned = append(planned, plannedCall{
			id: uuid.New(), prospectIndex: call.prospectIndex, script: script.Find(call.number), outcome: call.outcome,
			startedAt: now.Add(-call.age),
		})
	}
	return planned
}

func computeSquare(value float64) float64 {
	return value * value
}
