package retrieval

import (
	"strings"

	"ringside/server/internal/model"
)

// fillerWords frame a question and say nothing about its subject. PostgreSQL
// removes the ordinary stop words.
var fillerWords = parsePhraseList(`say, says, said, tell, tells, told, mention, mentions, mentioned, talk, talks, talked,
	speak, spoke, discuss, discussed, raise, raised, bring, brought, give, gives, gave, given, describe, described,
	call, calls, conversation, conversations, summarize, summarise, summary, recap, happen, happened,
	kind, kinds, type, types, sort, many, much, often, would, could, might, likely, please, ever, else,
	anyone, anybody, anything, someone, something, thing, things, according,
	contact, contacts, prospect, prospects, customer, customers, client, clients`)

var (
	repWords        = parsePhraseList("i, we")
	pronouns        = parsePhraseList("he, she, they, him, her, them, his, their")
	contactWords    = parsePhraseList("he, she, they, who, anyone, contact, prospect, customer, client")
	nameConnectives = parsePhraseList("at, from, of")
	// mentionWords put a name in the object position: "Who mentioned Acme?"
	mentionWords = parsePhraseList("mention, mentions, mentioned, about, use, uses, using, named, considering, evaluating")
	// crossCallPhrases mark a question as being about every contact.
	crossCallPhrases = parsePhraseList(`anyone, anybody, everyone, calls, contacts, prospects, customers, clients, deals,
		which call, which contact, which prospect, which customer, which client, which company, who else,
		who raised, who mentioned, who said, who asked, who brought, who objected, who pushed, who talked, who uses,
		who needs, who wants, who has, who had, who agreed, who promised, who complained, who is interested, who was interested,
		who did i, who have i, who should i, who do i`)
	overviewPhrases   = parsePhraseList("summarize, summarise, summary, recap, discuss, discussed, talk about, happened")
	latestCallPhrases = parsePhraseList(`last call, latest call, previous call, most recent call, last conversation,
		last time`)
)

// topicPhrases maps each kind of highlight to the phrases that ask for it.
var topicPhrases = map[Topic]phraseList{
	Topic(model.FactBudget): parsePhraseList("budget, budgets, afford, set aside, willing to pay, can spend"),
	Topic(model.FactTimeline): parsePhraseList(`timeline, timelines, timeframe, time frame, deadline, deadlines, go live,
		start date, how soon, by when`),
	Topic(model.FactDecisionMaker): parsePhraseList(`decision maker, decision makers, decides, the decision, sign off,
		signs off, signs, approve, approves, approval, final say, economic buyer`),
	Topic(model.FactCompetitor): parsePhraseList("competitor, competitors, competition, competing, vendor, vendors"),
	Topic(model.FactPain): parsePhraseList(`pain, pains, problem, problems, challenge, challenges, struggle, struggling,
		frustrated, frustration`),
	Topic(model.ObjectionPrice):        parsePhraseList("price, prices, pricing, expensive, cost, costs, discount"),
	Topic(model.ObjectionTiming):       parsePhraseList("timing, bad time, not now, too busy"),
	Topic(model.ObjectionAuthority):    parsePhraseList("authority, boss"),
	Topic(model.ObjectionThinkAboutIt): parsePhraseList("think about it, think it over"),
	topicNextStep: parsePhraseList(`next step, next steps, promise, promised, commit, committed, agree, agreed, follow up,
		action items, owe`),
	topicRefine: parsePhraseList("improve, do better, done better, differently, mistake, mistakes, work on, go wrong"),
	topicLanded: parsePhraseList("went well, go well, do well, did well, landed, strengths"),
}

// objectionPhrases ask for objections of any type.
var objectionPhrases = parsePhraseList(`objection, objections, object, objected, pushback, push back, pushed back,
	concern, concerns, hesitant`)

// irregularForms groups the inflections that the stemmer does not unite.
var irregularForms = parsePhraseList(`become became, begin began begun, break broke broken, build built, buy bought,
	catch caught, choose chose chosen, come came, draw drew drawn, drive drove driven, eat ate eaten, fall fell fallen,
	feel felt, find found, fly flew flown, forget forgot forgotten, get got gotten, go went gone, grow grew grown,
	hear heard, hold held, keep kept, know knew known, lead led, leave left, lose lost, make made, meet met, pay paid,
	ride rode ridden, run ran, see saw seen, sell sold, send sent, sing sang sung, spend spent, take took taken,
	teach taught, think thought, understand understood, win won, write wrote written, child children, person people`)

// getInflections returns text with its irregular forms.
func getInflections(text string) []string {
	for _, group := range irregularForms {
		if forms := phraseList(strings.Fields(group)); forms.contains(text) {
			return forms
		}
	}
	return []string{text}
}
