package csvimport_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"ringside/server/internal/phone"
)

func TestParseFileReadsPhoneCell(t *testing.T) {
	for cell, expected := range map[string]phone.Number{
		"4155550132.0":                      {E164: "+14155550132"},
		"4.155550132E+09":                   {E164: "+14155550132"},
		`=""+14155550132""`:                 {E164: "+14155550132"},
		"415-555-0132 (mobile)":             {E164: "+14155550132"},
		"415/555-0132":                      {E164: "+14155550132"},
		"4155550132,4155550133":             {E164: "+14155550132"},
		"Fax: 415-555-0190; 415-555-0132":   {E164: "+14155550132"},
		"415-555-0132, ext. 12":             {E164: "+14155550132", Extension: "12"},
		"415-555-0132 x12 ::: 415-555-0133": {E164: "+14155550132", Extension: "12"},
		"Fax: 415-555-0190":                 {},
	} {
		t.Run(cell, func(t *testing.T) {
			assert.Equal(t, expected, parseText(t, "Name,Phone\nDana,\""+cell+"\"").Rows[0].Phone)
		})
	}
}

func TestParseFileReportsSkipReason(t *testing.T) {
	for line, expected := range map[string]string{
		",,4155550133": "missing_name",
		strings.Repeat("é", 81) + ",,4155550133": "name_too_long",
		"Omar,4155550190,":                       "missing_phone",
		"Omar,,555-0133":                         "invalid_phone",
		"Omar,,4.15556E+09":                      "phone_lost_digits",
		"Haddad, Omar,4155550190,4155550133":     "extra_cells",
		"Dee,,(415) 555-0132":                    "duplicate_in_file",
	} {
		t.Run(expected, func(t *testing.T) {
			file := parseText(t, "Name,Fax,Phone\nDana,,4155550132\n"+line)
			assert.Equal(t, []string{"Dana +14155550132", expected}, describeRows(file))
		})
	}
}

func TestParseFileChoosesColumnsByHeader(t *testing.T) {
	for name, text := range map[string]string{
		"mobile before work":          "Name,Business Phone,Mobile Phone\nDana Lee,4155550199,4155550132",
		"mobile before work, swapped": "Name,Mobile Phone,Business Phone\nDana Lee,4155550132,4155550199",
		"valid before invalid":        "Name,Phone,Home Phone\nDana Lee,n/a,4155550132",
		"Phone supersedes Number":     "Number,Name,Phone\n4155550199,Dana Lee,4155550132",
		"Name supersedes Contact":     "Name,Contact,Phone\nDana Lee,by email,4155550132",
		"Name beside Surname":         "Surname,Name,Phone\nLee,Dana,4155550132",
		"name parts for empty Name":   "Name,First Name,Last Name,Phone\n,Dana,Lee,4155550132",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []string{"Dana Lee +14155550132"}, describeRows(parseText(t, text)))
		})
	}
}

func TestParseFileKeepsRowsThatDifferByExtension(t *testing.T) {
	file := parseText(t, "Name,Phone,Ext.\nDana,4155550132,x12\nOmar,4155550132,13")

	assert.Equal(t, []string{"Dana +14155550132", "Omar +14155550132"}, describeRows(file))
}

func TestParseFileKeepsQuotesInsideUnquotedCell(t *testing.T) {
	assert.Equal(t, `Dana "Dee" Lee`, parseText(t, "Name,Phone\nDana \"Dee\" Lee,4155550132").Rows[0].Name)
}

func TestParseFileKeepsNameThatStartsWithTotal(t *testing.T) {
	assert.Equal(t, "Total Wine", parseText(t, "Name,Phone\nTotal Wine,4155550132").Rows[0].Name)
}

func TestParseFileTakesFirstValidEmail(t *testing.T) {
	file := parseText(t, "Name,Phone,E-mail 1 - Value\nDana,4155550132,none ::: Dana@example.com")

	assert.Equal(t, "dana@example.com", file.Rows[0].Email)
}

func TestParseFileReadsDoNotCallValue(t *testing.T) {
	for value, expected := range map[string][]string{
		"TRUE": {"+14155550132"}, "1": {"+14155550132"}, "x": {"+14155550132"}, "asked in May": {"+14155550132"},
		"FALSE": nil, "0": nil, "No": nil, "": nil,
	} {
		t.Run(value, func(t *testing.T) {
			assert.Equal(t, expected, parseText(t, "Name,Phone,DoNotCall\nDana,4155550132,"+value).Rows[0].BlockedNumbers)
		})
	}
}

func TestParseFileBlocksEveryNumberOfSkippedDoNotCallRow(t *testing.T) {
	file := parseText(t, "Name,Phone,Mobile,DNC\n,4155550132,4155550133,yes")

	assert.Equal(t, []string{"+14155550132", "+14155550133"}, file.Rows[0].BlockedNumbers)
}
