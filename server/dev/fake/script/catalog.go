package script

import (
	"embed"

	"ringside/server/internal/model"
)

//go:generate go run ./synthesize

// The numbers that select a script. Any other number gets the discovery call.
const (
	NumberDiscovery       = "+12025550100"
	NumberSecondDiscovery = "+12025550101"
	NumberTalkRatio       = "+12025550102"
	NumberPriceObjection  = "+12025550103"
	NumberTooShort        = "+12025550104"
	NumberVoicemail       = "+12025550105"
	NumberNoAnswer        = "+12025550106"
	NumberBusy            = "+12025550107"
	NumberMissingNotice   = "+12025550108"
	NumberUnreachable     = "+12025550109"
	NumberFailingAnalyst  = "+12025550110"
)

var (
	//go:embed dialogues audio
	files embed.FS

	// Notice is a recording notice of under 1.5 s, as 8 kHz µ-law.
	//go:embed audio/notice.ulaw
	Notice []byte
)

// Find returns the script that phoneE164 selects.
func Find(phoneE164 string) Script {
	switch phoneE164 {
	case NumberSecondDiscovery:
		return loadDialogue("second_discovery")
	case NumberTalkRatio:
		return loadDialogue("talk_ratio")
	case NumberPriceObjection:
		return loadDialogue("price_objection")
	case NumberTooShort:
		return loadDialogue("too_short")
	case NumberVoicemail:
		return loadDialogue("voicemail")
	case NumberFailingAnalyst:
		return loadDialogue("failing_analyst")
	case NumberNoAnswer:
		return Script{UnansweredReason: model.EndNoAnswer}
	case NumberBusy:
		return Script{UnansweredReason: model.EndBusy}
	case NumberMissingNotice:
		return Script{IsNoticeMissing: true}
	case NumberUnreachable:
		return Script{IsUnreachable: true}
	default:
		return loadDialogue("discovery")
	}
}

func loadDialogue(name string) Script {
	return Script{
		Segments: ParseDialogue(string(readEmbeddedFile("dialogues/" + name + ".txt"))),
		Audio:    readEmbeddedFile("audio/" + name + ".ulaw"),
	}
}

func readEmbeddedFile(path string) []byte {
	content, err := files.ReadFile(path)
	if err != nil {
		panic(err)
	}
	return content
}
