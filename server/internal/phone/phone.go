// Package phone parses and validates phone numbers.
package phone

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"

	"ringside/server/internal/apperror"
)

var (
	e164Pattern      = regexp.MustCompile(`^\+[1-9][0-9]{7,14}$`)
	emergencyNumbers = []string{"911", "112", "999", "000", "110", "111", "119"}
)

// Number is a dialable number. Extension is empty when there is none.
type Number struct {
	E164      string
	Extension string
}

// ParseNumber reads text in any usual form, with region for national numbers.
// It accepts 8 to 15 digits that are possible, and not only locally.
func ParseNumber(text, region string) (Number, bool) {
	parsed, err := phonenumbers.Parse(strings.Map(simplifyTypography, text), region)
	if err != nil || phonenumbers.IsPossibleNumberWithReason(parsed) != phonenumbers.IS_POSSIBLE {
		return Number{}, false
	}
	e164 := phonenumbers.Format(parsed, phonenumbers.E164)
	if !e164Pattern.MatchString(e164) || hasSecondTrunkPrefix(parsed, e164) {
		return Number{}, false
	}
	return Number{E164: e164, Extension: parsed.GetExtension()}, true
}

// hasSecondTrunkPrefix detects a number that was written with two, of which
// parsing removes one. An import cannot afford to parse every number twice.
func hasSecondTrunkPrefix(parsed *phonenumbers.PhoneNumber, e164 string) bool {
	region := phonenumbers.GetRegionCodeForCountryCode(int(parsed.GetCountryCode()))
	if !strings.HasPrefix(phonenumbers.GetNationalSignificantNumber(parsed), phonenumbers.GetNddPrefixForRegion(region, true)) {
		return false
	}
	reparsed, err := phonenumbers.Parse(e164, "")
	return err != nil || phonenumbers.Format(reparsed, phonenumbers.E164) != e164
}

// simplifyTypography maps the characters that copying from a page or a phone
// book adds: direction marks, and typographic dashes and spaces.
func simplifyTypography(character rune) rune {
	switch {
	case unicode.Is(unicode.Cf, character):
		return -1
	case unicode.Is(unicode.Pd, character):
		return '-'
	case unicode.IsSpace(character):
		return ' '
	default:
		return character
	}
}

// ValidateE164 returns EmergencyNumber or InvalidPhoneNumber unless e164 is a
// number in canonical form. One spelling per number keeps blocks effective.
func ValidateE164(e164 string) error {
	if slices.Contains(emergencyNumbers, e164) {
		return apperror.New(apperror.EmergencyNumber, "emergency numbers must be dialled from the phone's own dialer")
	}
	if number, isValid := ParseNumber(e164, ""); !isValid || number.E164 != e164 {
		return &apperror.Error{
			Code: apperror.InvalidPhoneNumber, Field: "phoneE164",
			Message: "phoneE164 must be a possible number in E.164 form, with 8 to 15 digits",
		}
	}
	return nil
}

// GetRegion returns the ISO region of e164, or "" when it has no known region.
func GetRegion(e164 string) string {
	parsed, err := phonenumbers.Parse(e164, "")
	if err != nil {
		return ""
	}
	region := phonenumbers.GetRegionCodeForNumber(parsed)
	if !IsKnownRegion(region) {
		return ""
	}
	return region
}

// IsKnownRegion reports whether region is an ISO code with a numbering plan.
func IsKnownRegion(region string) bool {
	return phonenumbers.GetSupportedRegions()[region]
}

// IsPremiumRate reports whether calls to e164 are charged at a premium rate.
func IsPremiumRate(e164 string) bool {
	parsed, err := phonenumbers.Parse(e164, "")
	return err == nil && phonenumbers.GetNumberType(parsed) == phonenumbers.PREMIUM_RATE
}
