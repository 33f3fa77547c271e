package retrieval

import (
	"cmp"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"
)

// Period is the time from Start up to, and not including, End.
type Period struct {
	Start time.Time `json:"start"`
	End   time.Time `json:"end"`
	// Phrase is the words that named the period, without a preposition.
	Phrase string `json:"phrase,omitempty"`
	// SpokenWord is the month, weekday or year that the question named. "In March" may
	// date the call or be what was said, so a call that holds the word also matches.
	SpokenWord string `json:"spokenWord,omitempty"`
}

var (
	monthNames   = strings.Fields("january february march april may june july august september october november december")
	weekdayNames = strings.Fields("monday tuesday wednesday thursday friday saturday sunday")
	numberNames  = strings.Fields("zero one two three four five six seven eight nine ten eleven twelve")
)

const (
	unitPattern  = `(day|week|month|quarter|year)s?`
	countPattern = `(\d{1,3}|a|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)`
	dayPattern   = `(?:([12]\d|3[01]|0?[1-9])(?:st|nd|rd|th)? )?`
	monthPattern = `(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|` +
		`sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)`
)

// periodRule reads a period from the groups of its pattern. The first group is
// the preposition, which may be empty.
type periodRule struct {
	pattern *regexp.Regexp
	resolve func(groups []string, today time.Time) *Period
}

func newPeriodRule(pattern string, resolve func([]string, time.Time) *Period) periodRule {
	return periodRule{regexp.MustCompile(` (?:(in|on|during|since|after|before|by|until|as of) )?` + pattern), resolve}
}

// periodRules are tried in order on the result of normalizeWords.
var periodRules = []periodRule{
	newPeriodRule(`(last |early |late |mid )?(?:the )?`+dayPattern+`(?:of )?`+monthPattern+` `+dayPattern+`(?:(20\d\d) )?`,
		resolveCalendarDate),
	newPeriodRule(`(today|this morning|this afternoon|yesterday) `, resolveRecentDay),
	newPeriodRule(`(?:the )?(?:last|past) `+countPattern+` `+unitPattern+` `, resolveTrailingUnits),
	newPeriodRule(`(?:the last|the past|past) ()(day|week|month|quarter|year) `, resolveTrailingUnits),
	newPeriodRule(countPattern+` `+unitPattern+` ago `, resolveEarlierUnit),
	newPeriodRule(`(this|last) `+unitPattern+` `, resolveEarlierUnit),
	newPeriodRule(`(?:last )?(`+strings.Join(weekdayNames, "|")+`) `, resolveWeekday),
	newPeriodRule(`(20\d\d) `, resolveYear),
}

// parsePeriod returns the first period that normalizedText names, or nil, and
// the text without it. Days are those of now's time zone.
func parsePeriod(normalizedText string, now time.Time) (*Period, string) {
	today := getUnitStart(now, "day")
	for _, rule := range periodRules {
		for _, groups := range rule.pattern.FindAllStringSubmatch(normalizedText, -1) {
			period := rule.resolve(groups, today)
			if period == nil {
				continue
			}
			before, after, _ := strings.Cut(normalizedText, groups[0])
			period.Phrase = strings.TrimSpace(strings.TrimPrefix(groups[0], " "+groups[1]))
			period.applyPreposition(groups[1], today)
			return period, before + " " + after
		}
	}
	return nil, normalizedText
}

func (p *Period) applyPreposition(preposition string, today time.Time) {
	tomorrow := addUnits(today, "day", 1)
	switch preposition {
	case "since":
		p.End = tomorrow
	case "after":
		p.Start, p.End = p.End, tomorrow
	case "before":
		p.Start, p.End = time.Time{}, p.Start
	case "by", "until", "as of":
		p.Start = time.Time{}
	}
}

// resolveCalendarDate takes a date without a year as its latest occurrence. A
// month alone needs a preposition, since "May" and "April" are also names.
func resolveCalendarDate(groups []string, today time.Time) *Period {
	preposition, dayText, yearText := groups[1]+groups[2], cmp.Or(groups[3], groups[5]), groups[6]
	if preposition == "" && dayText == "" && yearText == "" {
		return nil
	}
	monthIndex := slices.IndexFunc(monthNames, func(name string) bool { return strings.HasPrefix(name, groups[4]) })
	year := cmp.Or(parseCount(yearText), today.Year())
	start := time.Date(year, time.Month(monthIndex+1), max(parseCount(dayText), 1), 0, 0, 0, 0, today.Location())
	if yearText == "" && start.After(today) {
		start = addUnits(start, "year", -1)
	}
	period := newPeriod(start, "month")
	if dayText != "" {
		period = newPeriod(start, "day")
	}
	period.SpokenWord = monthNames[monthIndex]
	return period
}

func resolveRecentDay(groups []string, today time.Time) *Period {
	if groups[2] == "yesterday" {
		return newPeriod(addUnits(today, "day", -1), "day")
	}
	return newPeriod(today, "day")
}

func resolveTrailingUnits(groups []string, today time.Time) *Period {
	return &Period{Start: addUnits(today, groups[3], -max(parseCount(groups[2]), 1)), End: addUnits(today, "day", 1)}
}

func resolveEarlierUnit(groups []string, today time.Time) *Period {
	unit := groups[3]
	return newPeriod(addUnits(getUnitStart(today, unit), unit, -parseCount(groups[2])), unit)
}

func resolveWeekday(groups []string, today time.Time) *Period {
	start := addUnits(getUnitStart(today, "week"), "day", slices.Index(weekdayNames, groups[2]))
	if !start.Before(today) {
		start = addUnits(start, "week", -1)
	}
	period := newPeriod(start, "day")
	period.SpokenWord = groups[2]
	return period
}

// resolveYear needs a preposition, since the number may be an amount.
func resolveYear(groups []string, today time.Time) *Period {
	if groups[1] == "" {
		return nil
	}
	period := newPeriod(time.Date(parseCount(groups[2]), time.January, 1, 0, 0, 0, 0, today.Location()), "year")
	period.SpokenWord = groups[2]
	return period
}

// parseCount returns 0 for text that is not a number, such as "this".
func parseCount(text string) int {
	if text == "a" || text == "last" {
		return 1
	}
	if count, err := strconv.Atoi(text); err == nil {
		return count
	}
	return max(slices.Index(numberNames, text), 0)
}

func newPeriod(start time.Time, unit string) *Period {
	return &Period{Start: start, End: addUnits(start, unit, 1)}
}
