package scoring

import (
	"regexp"
	"strings"
)

// Word classes of English questions.
const (
	whWord    = `(what|how|why|where|when|who|which)`
	beVerb    = `(is|are|was|were|isn't|aren't|wasn't|weren't)`
	modalVerb = `(does|did|has|can|could|will|would|should|may|shall|doesn't|didn't|can't|couldn't|won't|wouldn't)`
	// bareVerb also starts an imperative ("do it", "have a look").
	bareVerb  = `(do|don't|have|haven't)`
	auxiliary = `(` + beVerb + `|` + modalVerb + `|` + bareVerb + `)`
	person    = `(you|y'all|we|they|i|he|she)`
	pronoun   = `(` + person + `|it|that|this|there|these|those|anyone|anybody|anything)`
	// whPhrase opens a question by asking for a kind or a degree.
	whPhrase = `(what (kinds?|sorts?|types?|else|other|part|time)|who else|which ones?|how (many|much|long|often|soon|big|far|old))`
	// indirectQuestion asks without inverting the word order.
	indirectQuestion = `((i'm|i am|i was) (just )?(wondering|curious)|(let me|can i|may i) (just )?ask( you)?)`
	request          = `((walk|take|talk) (me|us) through|tell (me|us) (about|more|a little|a bit|` + whWord + `)|help me understand)`
	// reportingClause introduces someone's words: "she asked", "I was like,".
	reportingClause = `said|says|asked|asks|(i|they|we) (say|thought)|` +
		`(told|tell|telling|ask) (him|her|them|myself)|(was|were|be|i'm|'re|'s) (kind of )?(like|going|thinking|asking|saying),`
)

// The rules match lower-case words separated by single spaces, from the word at
// which a question would start.
var (
	// These word orders occur only in questions, wherever they stand.
	openAnywhereRule = compileRule(
		`(what|how) about`,
		whWord+` `+auxiliary+` (`+person+`|your)`,
		whWord+`('s|'re) your`,
		whPhrase+`( \S+){0,4} `+auxiliary+` (`+person+`|your)`,
		`((can|could|would) you (please |just )?)?`+request,
		indirectQuestion+` `+whWord,
	)
	closedAnywhereRule = compileRule(
		`(are|do|did|have|can|could|would|were) (you|y'all)`,
		`(is|are) there any\w*`,
		indirectQuestion+` (if|whether)`,
		`(i don't know|i'm not sure) (if|whether) (you've|you're|you (have|know))`,
	)

	// These are questions only at the start of a clause: compare "how is it
	// planned" with "that is how it is planned".
	openAtStartRule = compileRule(
		whWord+`( exactly| really)? `+auxiliary,
		whWord+`('s|'re|'d)`,
		whPhrase,
		`(what|which|how) \S+( of)?( \S+)? `+auxiliary+` (`+pronoun+`|your)`,
		`how \w+('s| `+beVerb+`) the`,
		`(what|who) (\w+ed|\w+s|made|brought|got|kept|led|went|took)`,
		`what if|how come|how so|why not`,
		`((can|could|would) you )?(please )?(describe|explain)`,
	)
	closedAtStartRule = compileRule(
		`(`+beVerb+`|`+modalVerb+`) (`+pronoun+`|your)`,
		`(is|are|does|did|has|would) (the|any|anyone|our|their)`,
		`(does|did|would|will) \S+( \S+)? (work|suit|sound|make sense)`,
		`you mean`,
		bareVerb+` (`+person+`|your)`,
	)

	// embeddedClauseRule matches a wh-word that opens a statement: a subject
	// follows it ("what we do is"), or a second verb does ("what happens is").
	embeddedClauseRule = compileRule(
		whWord+` (`+person+`|it|the|a|this|my|our|people)`,
		`what('s| is| was)? \S+( about \S+)? (is|was) (that|`+person+`|it|the|when)`,
	)
	// relativeClauseRule matches a comment on the previous words: "which is a pity".
	relativeClauseRule = compileRule(`which (` + auxiliary + `|means|makes)`)
	// phaticRule matches a whole sentence that only acknowledges the other speaker,
	// or asks for a repetition.
	phaticRule = regexp.MustCompile(`^(really|huh|no|no kidding|is that (right|so)|what i mean|how about that|` +
		`tell me about it|what|what's that|(i'm )?sorry|pardon( me)?|excuse me|hello)$`)
	// surpriseRule matches a whole sentence that echoes the other speaker: "Oh, you do?".
	surpriseRule = regexp.MustCompile(`^oh (` + auxiliary + ` ` + pronoun + `|` + pronoun + ` ` + auxiliary + `)( really)?$`)
	// rhetoricalRule matches openings that need a question mark to expect an answer.
	rhetoricalRule = regexp.MustCompile(`\b(how (can|could) (you|they)|why (not|\w+n't))\b`)
	// quotationRule matches a question that someone is reported to have asked.
	quotationRule = regexp.MustCompile(`\b(` + reportingClause + `)[,:]? (\w+, )*(` + whWord + `|` + auxiliary + `)\b.*`)
	// recapRule matches the words before a reporting verb that quotes nobody:
	// "as I said", "you asked", "that said".
	recapRule = regexp.MustCompile(`\b(you|that|that being|(as|like)( \w+)?) $`)
	// tagRule matches the end of a statement that asks for agreement.
	tagRule = regexp.MustCompile(`\S \S+ (huh|(isn't|aren't|doesn't|don't|didn't|wouldn't) (it|you|they|we|he|she|there))$`)
	// addressRule matches a sentence that speaks to the listener.
	addressRule = regexp.MustCompile(`\b(you|your|yourself|y'all|me|us)\b`)
	// fragmentRule matches a sentence that is open only with a question mark:
	// "Why?", "Starting when?", "For how many trucks?".
	fragmentRule = regexp.MustCompile(`^(\S+ )?` + whWord + `\b|\b` + whWord + `$`)
)

var (
	hesitations = newWordSet("uh um er erm ah hmm")
	// leadIns can precede the first word of a clause.
	leadIns = newWordSet("so and but or well now then okay ok oh yeah yes right great anyway like also")
	// statementMarkers are the words after which an inverted order is part of a
	// statement: "nor do you", "we have you down for".
	statementMarkers = newWordSet("i we they you he she to nor neither only never i'll we'll he'll she'll they'll")
)

func compileRule(alternatives ...string) *regexp.Regexp {
	return regexp.MustCompile(`^(` + strings.Join(alternatives, "|") + `)( |$)`)
}

func newWordSet(words string) map[string]bool {
	set := map[string]bool{}
	for word := range strings.FieldsSeq(words) {
		set[word] = true
	}
	return set
}
