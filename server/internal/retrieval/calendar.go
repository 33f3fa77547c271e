package retrieval

import "time"

// getUnitStart starts a week on Monday.
func getUnitStart(instant time.Time, unit string) time.Time {
	year, month, day := instant.Date()
	switch unit {
	case "week":
		day -= (int(instant.Weekday()) + 6) % 7
	case "month":
		day = 1
	case "quarter":
		month, day = month-(month-1)%3, 1
	case "year":
		month, day = time.January, 1
	}
	return time.Date(year, month, day, 0, 0, 0, 0, instant.Location())
}

func addUnits(instant time.Time, unit string, count int) time.Time {
	switch unit {
	case "week":
		return instant.AddDate(0, 0, 7*count)
	case "month":
		return instant.AddDate(0, count, 0)
	case "quarter":
		return instant.AddDate(0, 3*count, 0)
	case "year":
		return instant.AddDate(count, 0, 0)
	default:
		return instant.AddDate(0, 0, count)
	}
}
