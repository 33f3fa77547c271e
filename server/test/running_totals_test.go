package test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
)

func TestRunningTotals(t *testing.T) {
	t.Parallel()
	server := startInsightsServer(t)
	yesterday := insightsNow.AddDate(0, 0, -1)

	t.Run("a call that is scored after a later one counts on its own day", func(t *testing.T) {
		client := server.BindTest(t).SignUp()
		client.InsertScoredCall(insightsNow, 80)

		client.InsertScoredCall(yesterday, 40)

		assert.Equal(t, map[string]float64{"2026-03-09": 40, "2026-03-10": 80}, getOverallByDate(client))
	})

	t.Run("deleting an earlier call keeps the later day's mean", func(t *testing.T) {
		client := server.BindTest(t).SignUp()
		earlierCall := client.InsertScoredCall(yesterday, 40)
		client.InsertScoredCall(insightsNow, 80)

		client.Delete("/calls/%s", earlierCall.ID).RequireSuccess()

		assert.Equal(t, map[string]float64{"2026-03-10": 80}, getOverallByDate(client))
	})

	t.Run("deleting one of two calls with the same start keeps the other", func(t *testing.T) {
		client := server.BindTest(t).SignUp()
		client.InsertScoredCall(insightsNow, 80)
		call := client.InsertScoredCall(insightsNow, 40)

		client.Delete("/calls/%s", call.ID).RequireSuccess()

		assert.Equal(t, map[string]float64{"2026-03-10": 80}, getOverallByDate(client))
	})

	t.Run("deleting several calls in one statement keeps the others", func(t *testing.T) {
		client := server.BindTest(t).SignUp()
		laterCall := client.InsertScoredCall(insightsNow, 10)
		client.InsertScoredCall(yesterday, 80)
		earlierCall := client.InsertScoredCall(yesterday.AddDate(0, 0, -1), 20)

		require.NoError(t, server.DB.Delete([]model.Call{{ID: laterCall.ID}, {ID: earlierCall.ID}}).Error)

		assert.Equal(t, map[string]float64{"2026-03-09": 80}, getOverallByDate(client))
	})

	t.Run("clearing a voicemail outcome counts the call", func(t *testing.T) {
		client := server.BindTest(t).SignUp()
		call := client.InsertScoredCall(yesterday, 40, func(call *model.Call) { call.Outcome = new(model.OutcomeVoicemail) })
		client.InsertScoredCall(insightsNow, 80)

		require.NoError(t, server.DB.Model(&model.Call{ID: call.ID}).Update("outcome", nil).Error)

		assert.Equal(t, map[string]float64{"2026-03-09": 40, "2026-03-10": 80}, getOverallByDate(client))
	})

	t.Run("the total call count includes calls before the period", func(t *testing.T) {
		client := server.BindTest(t).SignUp()
		client.InsertScoredCall(insightsNow.AddDate(-1, 0, 0), 40)
		client.InsertScoredCall(insightsNow, 80)

		assert.Equal(t, 2, getWeekInsights(client).TotalCallCount)
	})

	t.Run("objections before the period are left out", func(t *testing.T) {
		client := server.BindTest(t).SignUp()
		addPriceObjection := func(call *model.Call) { call.Objections = []model.Objection{{Type: "price"}} }
		client.InsertScoredCall(insightsNow.AddDate(0, 0, -7), 40, addPriceObjection)
		client.InsertScoredCall(insightsNow, 80, addPriceObjection)

		assert.Equal(t, []openapi.ObjectionCount{{Type: "price", Count: 1}}, getWeekInsights(client).TopObjections)
	})

	for _, objectionType := range model.ObjectionTypes {
		t.Run("an objection of type "+string(objectionType)+" counts as that type", func(t *testing.T) {
			client := server.BindTest(t).SignUp()

			client.InsertScoredCall(insightsNow, 80, func(call *model.Call) { call.Objections = []model.Objection{{Type: objectionType}} })

			expected := []openapi.ObjectionCount{{Type: openapi.ObjectionType(objectionType), Count: 1}}
			assert.Equal(t, expected, getWeekInsights(client).TopObjections)
		})
	}

	t.Run("each metric averages its own column", func(t *testing.T) {
		client := server.BindTest(t).SignUp()
		client.InsertScoredCall(insightsNow.AddDate(0, -1, 0), 10)
		client.InsertScoredCall(insightsNow, 70, func(call *model.Call) {
			call.Scorecard.QuestionQuality, call.Scorecard.InterruptionCount = 65, 2
		})

		actual := map[openapi.MetricKey]float64{}
		for _, trend := range getWeekInsights(client).Trends.Metrics {
			actual[trend.Average.Key] = *trend.Average.Value
		}

		assert.Equal(t, map[openapi.MetricKey]float64{
			"overall": 70, "talkRatio": 0.45, "questionQuality": 65, "commitmentLanguage": 80, "questionCount": 10,
			"openQuestionRatio": 0.6, "longestMonologueSec": 40, "repWordsPerMinute": 150, "interruptionCount": 2,
			"responseLatencyMs": 800,
		}, actual)
	})

	t.Run("calls that commit at the same time all count", func(t *testing.T) {
		client := server.BindTest(t).SignUp()

		var inserts sync.WaitGroup
		for index := range 40 {
			inserts.Go(func() { client.InsertScoredCall(insightsNow.Add(-time.Duration(index)*time.Minute), 80) })
		}
		inserts.Wait()

		assert.Equal(t, 40, getWeekInsights(client).Trends.CallCount)
	})
}
