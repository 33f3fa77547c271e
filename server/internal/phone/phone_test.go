package phone_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/apperror"
	"ringside/server/internal/phone"
)

func TestParseNumberMatchesEachCase(t *testing.T) {
	content, err := os.ReadFile("testdata/phone-numbers.json")
	require.NoError(t, err)
	var cases []struct{ Input, Region, ExpectedE164, ExpectedExtension string }
	require.NoError(t, json.Unmarshal(content, &cases))

	for _, testCase := range cases {
		t.Run(testCase.Input, func(t *testing.T) {
			actual, isValid := phone.ParseNumber(testCase.Input, testCase.Region)

			assert.Equal(t, testCase.ExpectedE164 != "", isValid)
			assert.Equal(t, phone.Number{E164: testCase.ExpectedE164, Extension: testCase.ExpectedExtension}, actual)
		})
	}
}

func TestParseNumberRefusesTwoTrunkPrefixes(t *testing.T) {
	_, isValid := phone.ParseNumber("+60 00 3 2345 6789", "US")

	assert.False(t, isValid)
}

func TestValidateE164AcceptsCanonicalNumber(t *testing.T) {
	assert.NoError(t, phone.ValidateE164("+442079460958"))
}

func TestValidateE164RefusesOtherForms(t *testing.T) {
	for _, input := range []string{"12", "4155550132", "+1 415 555 0132", "+4402079460958", "+14155550132x9", "+15550132"} {
		assert.True(t, apperror.HasCode(phone.ValidateE164(input), apperror.InvalidPhoneNumber), input)
	}
}

func TestValidateE164NamesEmergencyNumber(t *testing.T) {
	assert.True(t, apperror.HasCode(phone.ValidateE164("911"), apperror.EmergencyNumber))
}

func TestGetRegionSeparatesCountriesThatShareACallingCode(t *testing.T) {
	assert.Equal(t, "US", phone.GetRegion("+14155550132"))
	assert.Equal(t, "JM", phone.GetRegion("+18765230123"))
}

func TestGetRegionIsEmptyForNonGeographicNumber(t *testing.T) {
	assert.Empty(t, phone.GetRegion("+870773111632"))
}

func TestIsPremiumRate(t *testing.T) {
	assert.True(t, phone.IsPremiumRate("+19002345678"))
	assert.False(t, phone.IsPremiumRate("+14155550132"))
}

func FuzzParseNumberReturnsDialableNumber(f *testing.F) {
	for _, seed := range []string{"(415) 555-0132 x12", "+44 (0)20 7946 0958", "tel:+1-415-555-0132;ext=7", "\u202a1\u2011800\u2011FLOWERS"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if actual, isValid := phone.ParseNumber(text, "US"); isValid {
			assert.NoError(t, phone.ValidateE164(actual.E164))
			assert.Regexp(t, `^[0-9]*$`, actual.Extension)
		}
	})
}
