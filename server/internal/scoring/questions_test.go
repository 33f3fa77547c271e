package scoring_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ringside/server/internal/scoring"
)

func assertQuestions(t *testing.T, expected scoring.Questions, texts ...string) {
	t.Helper()
	for _, text := range texts {
		assert.Equal(t, expected, scoring.CountQuestions(text), text)
	}
}

func TestCountQuestionsFindsOpenQuestion(t *testing.T) {
	assertQuestions(t, scoring.Questions{Open: 1},
		"What’s your timeline?",
		"Why?",
		"Who signs off on this?",
		"If we fixed that, what would change for the drivers?",
		"How much does a late delivery cost you?",
		"What happens when a truck breaks down?",
		"Could you walk me through a normal morning?",
		"Help me understand the approval process.",
		"I'm curious how you chose them.",
		"How, uh, how do you, how do you plan routes?",
		"how many trucks do you run",
		"who else is involved in the decision",
		"thanks for taking the call how can i help you today",
	)
}

func TestCountQuestionsFindsClosedQuestion(t *testing.T) {
	assertQuestions(t, scoring.Questions{Closed: 1},
		"Forty trucks?",
		"You plan on paper, right?",
		"Is $1.5 million the whole budget?",
		"Do you know how many drivers quit?",
		"Do you lease the trucks or do you own them?",
		"does thursday work for you",
		"is that in this year's budget",
		"that takes a while doesn't it",
	)
}

func TestCountQuestionsIgnoresStatement(t *testing.T) {
	assertQuestions(t, scoring.Questions{},
		"",
		"Oh, really?",
		"It saves time, you know?",
		"What happens is that the routes update.",
		"when you sign we start the rollout",
		"It runs overnight, which is why it is fast.",
		"Have a look at the report.",
		"we have you down for thursday",
		"My last customer said, how do you do that?",
		"Let me tell you how it works.",
		"Will from our team sends the contract.",
	)
}

func TestCountQuestionsSeparatesQuestionsWithoutPunctuation(t *testing.T) {
	assertQuestions(t, scoring.Questions{Open: 1, Closed: 1}, "how do you plan routes today do you use a tool")
}

func TestCountQuestionsFindsQuestionAfterRecap(t *testing.T) {
	assertQuestions(t, scoring.Questions{Closed: 1},
		"As I said, do you have time on Monday?",
		"I thought we could meet on Thursday, does that work?",
		"We said Thursday, right?",
		"You asked what it costs, is there a budget?",
	)
	assertQuestions(t, scoring.Questions{Open: 1}, "That said, what would you change?")
}

func TestCountQuestionsIgnoresReaction(t *testing.T) {
	assertQuestions(t, scoring.Questions{}, "Oh, you do?", "Oh, did they?", "I'm sorry?", "What?", "Tell me about it.")
}

func TestCountQuestionsIgnoresRhetoricalQuestionWithoutQuestionMark(t *testing.T) {
	assertQuestions(t, scoring.Questions{}, "How can you plan like that.", "So why not start small.")
}

func FuzzCountQuestions(f *testing.F) {
	f.Add("So, uh, how do you, how do you plan? She said, why? Isn't it, huh")
	f.Fuzz(func(t *testing.T, text string) {
		assert.LessOrEqual(t, scoring.CountQuestions(text).Total(), len(text))
	})
}
