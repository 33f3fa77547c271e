package disc

import (
	"regexp"
	"strings"
)

// sensitiveTerms name what a profile must not guess at. They reject too much
// rather than too little, since a lost phrase costs the rep nothing.
var sensitiveTerms = []string{
	// Health and disability.
	`health|ill|illness|sick\w*|disease\w*|disorder\w*|diagnos\w+|medica\w+|therap\w+|symptom\w*|surgery|chronic|cancer`,
	`diabet\w+|depress\w+|anxi\w+|adhd|ocd|ptsd|autis\w+|asperger\w*|on the spectrum|neuro\w+|bipolar|dyslexi\w+|dementia`,
	`mental\w*|disab\w+|deaf|blind|wheelchair|stutter\w*|hard of hearing|pregnan\w+|maternity|addict\w*|alcohol\w*|your condition`,
	// Ethnicity and origin.
	`ethnic\w*|race|racial\w*|heritage|ancestry|nationality|accent|immigra\w+|foreign\w*|native|caste|your (?:culture|people)`,
	`cultural\w*|black|white|asian|african|hispanic|latin[aox]|arab\w*|indian|chinese|japanese|korean|mexican|jewish|jews?`,
	`european|american|british|irish|german|french|italian|russian|middle eastern|second language|home country`,
	// Religion.
	`religio\w+|faith|god|pray\w*|church\w*|mosque|synagogue|temple|christian\w*|catholic\w*|protestant|mormon|muslim\w*`,
	`islam\w*|hindu\w*|buddhis\w+|sikh\w*|atheis\w+|ramadan|sabbath|kosher|halal`,
	// Sexuality and gender.
	`sexual\w*|\w+sexual|gay|lesbian|queer|lgbt\w*|trans|transgender|gender|wom[ae]n|m[ae]n|female|male`,
	// Politics, unions, age, family and criminal record.
	`politic\w*|democrat\w*|republican\w*|liberal\w*|conservatives?|(?:left|right).wing|vot(?:er|ed)s?|unions?`,
	`age|aged|elderly|older|young\w*|years old|boomers?|millennials?|gen [xz]|your generation|retire\w*`,
	`married|divorc\w+|widow\w*|husband|wife|single (?:parent|mother|father|mom|dad)|criminal\w*|convict\w*|prison`,
}

var sensitivePattern = regexp.MustCompile(`(?i)\b(?:` + strings.Join(sensitiveTerms, "|") + `)\b`)

func isSensitive(text string) bool {
	return sensitivePattern.MatchString(text)
}
