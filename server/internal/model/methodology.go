package model

// Methodology is the sales methodology that coaching follows.
type Methodology string

// The methodologies.
const (
	MethodologyChallenger Methodology = "challenger"
	MethodologySpin       Methodology = "spin"
	MethodologyMeddic     Methodology = "meddic"
	MethodologyGeneral    Methodology = "general"
)

// MethodologyElement is one thing that a methodology expects a call to cover.
type MethodologyElement string

var methodologyElements = map[Methodology][]MethodologyElement{
	MethodologyChallenger: {"teach", "tailor", "take_control"},
	MethodologySpin:       {"situation", "problem", "implication", "need_payoff"},
	MethodologyMeddic: {
		"metrics", "economic_buyer", "decision_criteria", "decision_process", "identify_pain", "champion",
	},
	MethodologyGeneral: {"agenda", "discovery", "value", "next_step"},
}

// Elements lists the methodology's elements in display order.
func (m Methodology) Elements() []MethodologyElement {
	return methodologyElements[m]
}
