package test

import (
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
	"ringside/server/test/testserver"
)

// The week of March 4 to 10, 2026 in New York holds a 23-hour day, March 8.
const newYorkWeek = "?days=7&timeZone=America/New_York"

var insightsNow = time.Date(2026, time.March, 10, 18, 0, 0, 0, time.UTC)

func startInsightsServer(t *testing.T) *testserver.Server {
	t.Helper()
	return testserver.Start(t, func(config *testserver.Config) { config.Clock = clockwork.NewFakeClockAt(insightsNow) })
}

func insertCallsAt(t *testing.T, client *testserver.Client, overallByTime map[string]int) {
	t.Helper()
	for text, overall := range overallByTime {
		startedAt, err := time.Parse(time.RFC3339, text)
		require.NoError(t, err)
		client.InsertScoredCall(startedAt, overall)
	}
}

func getWeekInsights(client *testserver.Client) openapi.Insights {
	return testserver.Decode[openapi.Insights](client.Get("/insights" + newYorkWeek))
}

func getMetricTrend(client *testserver.Client, key openapi.MetricKey) openapi.MetricTrend {
	for _, trend := range getWeekInsights(client).Trends.Metrics {
		if trend.Average.Key == key {
			return trend
		}
	}
	return openapi.MetricTrend{}
}

func getOverallByDate(client *testserver.Client) map[string]float64 {
	values := map[string]float64{}
	for _, point := range getMetricTrend(client, openapi.MetricKeyOverall).Points {
		values[point.Date] = point.Value
	}
	return values
}

func TestInsights(t *testing.T) {
	t.Parallel()
	server := startInsightsServer(t)

	t.Run("the period starts at the viewer's midnight", func(t *testing.T) {
		client := server.BindTest(t).SignUp()
		insertCallsAt(t, client, map[string]int{"2026-03-03T23:59:59-05:00": 10, "2026-03-04T00:00:00-05:00": 60})

		assert.Equal(t, map[string]float64{"2026-03-04": 60}, getOverallByDate(client))
	})

	t.Run("the change is from the seven days before", func(t *testing.T) {
		client := server.BindTest(t).SignUp()
		insertCallsAt(t, client, map[string]int{
			"2026-02-24T23:59:59-05:00": 0,
			"2026-02-25T00:00:00-05:00": 50,
			"2026-03-03T23:59:59-05:00": 60,
			"2026-03-05T12:00:00-05:00": 70,
		})

		assert.Equal(t, new(15.0), getMetricTrend(client, openapi.MetricKeyOverall).Change)
	})

	t.Run("there is no change without calls in the previous period", func(t *testing.T) {
		client := server.BindTest(t).SignUp()
		client.InsertScoredCall(insightsNow, 70)

		assert.Nil(t, getMetricTrend(client, openapi.MetricKeyOverall).Change)
	})

	t.Run("days follow a daylight-saving change", func(t *testing.T) {
		client := server.BindTest(t).SignUp()
		insertCallsAt(t, client, map[string]int{
			"2026-03-08T00:30:00-05:00": 40,
			"2026-03-08T23:30:00-04:00": 60,
			"2026-03-09T00:30:00-04:00": 90,
		})

		assert.Equal(t, map[string]float64{"2026-03-08": 50, "2026-03-09": 90}, getOverallByDate(client))
	})

	t.Run("a day without calls has no point", func(t *testing.T) {
		client := server.BindTest(t).SignUp()
		insertCallsAt(t, client, map[string]int{"2026-03-04T12:00:00-05:00": 40, "2026-03-06T12:00:00-05:00": 60})

		assert.Equal(t, map[string]float64{"2026-03-04": 40, "2026-03-06": 60}, getOverallByDate(client))
	})

	t.Run("the average is over calls, not over days", func(t *testing.T) {
		client := server.BindTest(t).SignUp()
		insertCallsAt(t, client, map[string]int{
			"2026-03-04T12:00:00-05:00": 30, "2026-03-04T13:00:00-05:00": 30, "2026-03-06T12:00:00-05:00": 90,
		})

		assert.Equal(t, new(50.0), getMetricTrend(client, openapi.MetricKeyOverall).Average.Value)
	})

	t.Run("voicemails and wrong numbers are left out", func(t *testing.T) {
		client := server.BindTest(t).SignUp()
		client.InsertScoredCall(insightsNow, 80)
		client.InsertScoredCall(insightsNow, 10, func(call *model.Call) { call.Outcome = new(model.OutcomeVoicemail) })
		client.InsertScoredCall(insightsNow, 10, func(call *model.Call) { call.Outcome = new(model.OutcomeWrongNumber) })

		assert.Equal(t, new(80.0), getMetricTrend(client, openapi.MetricKeyOverall).Average.Value)
	})

	t.Run("a later outcome takes a call out of the average and the objections", func(t *testing.T) {
		client := server.BindTest(t).SignUp()
		client.InsertScoredCall(insightsNow, 80)
		call := client.InsertScoredCall(insightsNow, 10, func(call *model.Call) { call.Objections = []model.Objection{{Type: "price"}} })

		require.NoError(t, server.DB.Model(&model.Call{ID: call.ID}).Update("outcome", model.OutcomeVoicemail).Error)

		assert.Equal(t, new(80.0), getMetricTrend(client, openapi.MetricKeyOverall).Average.Value)
		assert.Empty(t, getWeekInsights(client).TopObjections)
	})

	t.Run("a call that went through the analysis is counted with its objection", func(t *testing.T) {
		client := testserver.Start(t).SignUp()

		client.CompleteDialogue("rep 30000: It costs nine thousand.\ncontact: That's too expensive.")

		actual := getWeekInsights(client)
		assert.Equal(t, 1, actual.Trends.CallCount)
		assert.Equal(t, []openapi.ObjectionCount{{Type: "price", Count: 1}}, actual.TopObjections)
	})

	t.Run("a call without a value is left out of that metric's average", func(t *testing.T) {
		client := server.BindTest(t).SignUp()
		client.InsertScoredCall(insightsNow, 70)
		client.InsertScoredCall(insightsNow, 70, func(call *model.Call) { call.Scorecard.OpenQuestionRatio = nil })

		assert.Equal(t, new(0.6), getMetricTrend(client, openapi.MetricKeyOpenQuestionRatio).Average.Value)
	})

	t.Run("questions are counted per ten minutes", func(t *testing.T) {
		client := server.BindTest(t).SignUp()
		client.InsertScoredCall(insightsNow, 70, func(call *model.Call) {
			call.DurationSec, call.Scorecard.QuestionCount = 1800, 12
		})

		assert.Equal(t, new(4.0), getMetricTrend(client, openapi.MetricKeyQuestionCount).Average.Value)
	})

	t.Run("the weakest metric is the furthest from its target", func(t *testing.T) {
		client := server.BindTest(t).SignUp()
		client.InsertScoredCall(insightsNow, 20, func(call *model.Call) {
			call.Scorecard.QuestionQuality, call.Scorecard.TalkRatio = 65, 0.8
		})

		assert.Equal(t, new(openapi.MetricKeyTalkRatio), getWeekInsights(client).Trends.WeakestMetric)
	})

	t.Run("top objections count calls, most frequent first", func(t *testing.T) {
		client := server.BindTest(t).SignUp()
		client.InsertScoredCall(insightsNow, 70, func(call *model.Call) {
			call.Objections = []model.Objection{{Type: "price"}, {Type: "price"}, {Type: "timing"}}
		})
		client.InsertScoredCall(insightsNow, 70, func(call *model.Call) {
			call.Objections = []model.Objection{{Type: "timing"}}
		})

		expected := []openapi.ObjectionCount{{Type: "timing", Count: 2}, {Type: "price", Count: 1}}
		assert.Equal(t, expected, getWeekInsights(client).TopObjections)
	})

	t.Run("an unknown time zone is invalid", func(t *testing.T) {
		server.BindTest(t).SignUp().Get("/insights?days=7&timeZone=Mars").RequireError(openapi.ErrorCodeInvalidInput)
	})
}
