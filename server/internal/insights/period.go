package insights

import (
	"time"
)

// Period is a number of the viewer's calendar days that ends today.
type Period struct {
	DayCount int
	Location *time.Location
}

// getDayStart returns the midnight that starts day dayIndex of the period. The
// index may lie outside it. A day is not always 24 hours long.
func (p Period) getDayStart(now time.Time, dayIndex int) time.Time {
	year, month, day := now.In(p.Location).Date()
	noon := time.Date(year, month, day-p.DayCount+1+dayIndex, 12, 0, 0, 0, p.Location)
	start := time.Date(noon.Year(), noon.Month(), noon.Day(), 0, 0, 0, 0, p.Location)
	if start.Day() != noon.Day() {
		// Daylight saving skips this midnight, so the day starts when the clocks change.
		start, _ = noon.ZoneBounds()
	}
	return start
}
