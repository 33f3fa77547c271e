package insights

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestDayStartsAtOneWhenDaylightSavingSkipsMidnight(t *testing.T) {
	santiago, err := time.LoadLocation("America/Santiago")
	require.NoError(t, err)
	now := time.Date(2024, time.September, 8, 15, 0, 0, 0, santiago)

	actual := Period{DayCount: 1, Location: santiago}.getDayStart(now, 0)

	assert.Equal(t, "2024-09-08T01:00:00-03:00", actual.Format(time.RFC3339))
}
