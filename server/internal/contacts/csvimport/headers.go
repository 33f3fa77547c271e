package csvimport

import (
	"regexp"
	"strings"
)

// maxHeaderLength keeps long cells out of the header rules.
const maxHeaderLength = 80

// The ranks of phone columns. A row takes its number from the lowest rank that has one.
const (
	rankMainPhone = iota
	rankDirectPhone
	rankMobilePhone
	rankWorkPhone
	rankOtherPhone
	rankCompanyPhone
	// rankVague is for a header that can mean something else, such as "Number" or
	// "Contact". Such a column has its role only when no other column does.
	rankVague
)

// headerRule gives the role of the headers that match pattern. Among columns of
// one role, a lower rank is preferred.
type headerRule struct {
	role    Role
	rank    int
	pattern *regexp.Regexp
}

const (
	phoneWord = `(tele)?phone|tel`
	// phoneSuffix covers "Phone Number", "Phone 2", "Phone 1 - Value" and "Phone (E.164)".
	phoneSuffix = `( (` + phoneWord + `|numbers?|no|num|nr|value|e 164|\d+))*`
)

// headerRules lists whole headers and never searches inside one, so that "Fax
// Phone", "Phone ID" and "Owner Name" match nothing. The first match wins.
var headerRules = []headerRule{
	newRule(RoleName, 0, `(full |display |customer |client )?name`),
	newRule(RoleName, rankVague, `contact( person)?|person|lead|prospect|customer|client`),
	newRule(RoleFirstName, 0, `(first|given|fore) ?name|first|fname`),
	newRule(RoleMiddleName, 0, `(middle|additional) ?name`),
	newRule(RoleLastName, 0, `(last|family|sur) ?name|last|lname`),
	newRule(RoleCompany, 0, `(company|organi[sz]ation( 1)?|org|business|employer|firm)( ?name)?`),
	newRule(RoleCompany, 1, `account( ?name)?|(primary )?associated company( primary)?`),
	newRule(RoleEmail, 0, `(primary )?e ?mail( address)?( 1)?( value)?`),
	newRule(RoleEmail, 1, `(work|business) e ?mail( address)?|e ?mail work`),
	newRule(RoleEmail, 2, `e ?mail (home|other|\d (address|value))`),
	newRule(RoleNotes, 0, `notes?|comments?|description|remarks`),
	newRule(RoleExtension, 0, `((work|business|office) )?((`+phoneWord+`) )?(ext|extn|extension)`),
	newRule(RoleDoNotCall, 0, `(do ?not|don t) ?(call|phone|contact)( flag| list| status)?|dnc( flag| list| status)?|(call|phone) opt out`),
	newRule(RolePhone, rankMainPhone, `(`+phoneWord+`|phonenumber|phones)`+phoneSuffix),
	newPhoneRule(rankMainPhone, `primary|main|best|preferred`),
	newRule(RolePhone, rankDirectPhone, `(work )?direct( dial| line)?`+phoneSuffix),
	newRule(RolePhone, rankMobilePhone, `(mobile|cell|cellular|mobilephone|cellphone)`+phoneSuffix),
	newPhoneRule(rankMobilePhone, `mobile|cell`),
	newPhoneRule(rankWorkPhone, `work|business|office`),
	newPhoneRule(rankOtherPhone, `home|other|personal|secondary|alternate|alternative|alt|car|whats ?app`),
	newPhoneRule(rankCompanyPhone, `(company|corporate|account|organi[sz]ation|hq)( main)?`),
	newRule(RolePhone, rankVague, `number`),
}

var (
	wordBoundaryPattern = regexp.MustCompile(`(\p{Ll})(\p{Lu})|(\pL)(\d)`)
	headerWordPattern   = regexp.MustCompile(`[\pL\d]+`)
	// objectPrefixPattern matches the record type in "Person - Name" or "Contact: Phone".
	objectPrefixPattern = regexp.MustCompile(`^(contact person|person|contact|lead|prospect) (s )?`)
	// A header outside headerRules, such as "Phone (US)", can still be a phone
	// column, unless it names another subject.
	phoneMentionPattern = regexp.MustCompile(`\b(` + phoneWord + `|mobile|cell)\b`)
	otherSubjectPattern = regexp.MustCompile(`\b(fax|pager|tty|id|type|label|status|country|code|opt|date|owner|assistant|asst|manager|rep)\b`)
)

func newRule(role Role, rank int, pattern string) headerRule {
	return headerRule{role: role, rank: rank, pattern: regexp.MustCompile(`^(` + pattern + `)$`)}
}

// newPhoneRule matches both "Work Phone" and "Phone - Work".
func newPhoneRule(rank int, kinds string) headerRule {
	return newRule(RolePhone, rank,
		`((`+kinds+`) (`+phoneWord+`|number)|(`+phoneWord+`)( number)? (`+kinds+`))`+phoneSuffix)
}

// normalizeHeader returns the lower-case words of header: "MobilePhone2" and
// " MOBILE_PHONE (2)" are both "mobile phone 2".
func normalizeHeader(header string) string {
	spaced := wordBoundaryPattern.ReplaceAllString(header, "$1$3 $2$4")
	return strings.Join(headerWordPattern.FindAllString(strings.ToLower(spaced), -1), " ")
}

func classifyHeader(header string) headerRule {
	if len(header) > maxHeaderLength {
		return headerRule{role: RoleIgnore}
	}
	words := objectPrefixPattern.ReplaceAllString(normalizeHeader(header), "")
	for _, rule := range headerRules {
		if rule.pattern.MatchString(words) {
			return rule
		}
	}
	if phoneMentionPattern.MatchString(words) && !otherSubjectPattern.MatchString(words) {
		return headerRule{role: RolePhone, rank: rankVague}
	}
	return headerRule{role: RoleIgnore}
}
