package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"ringside/server/internal/insights"
	"ringside/server/internal/openapi"
)

// GetInsights returns the user's trends and top objections.
func (h *Handler) GetInsights(
	ctx context.Context, request openapi.GetInsightsRequestObject,
) (openapi.GetInsightsResponseObject, error) {
	location, err := parseTimeZone(request.Params.TimeZone)
	if err != nil {
		return nil, err
	}
	period := insights.Period{DayCount: int(request.Params.Days), Location: location}
	result, err := h.Insights.GetInsights(ctx, getUserID(ctx), period)
	if err != nil {
		return nil, err
	}
	return openapi.GetInsights200JSONResponse{
		Trends:         convertTrends(result.Trends),
		PeriodStart:    result.FirstDay,
		TotalCallCount: result.TotalCallCount,
		TopObjections: convertSlice(result.TopObjections, func(objection insights.ObjectionCount) openapi.ObjectionCount {
			return openapi.ObjectionCount{Type: openapi.ObjectionType(objection.Type), Count: objection.Count}
		}),
	}, nil
}

// GetMemberTrends returns a team member's trends.
func (h *Handler) GetMemberTrends(
	ctx context.Context, request openapi.GetMemberTrendsRequestObject,
) (openapi.GetMemberTrendsResponseObject, error) {
	location, err := parseTimeZone(request.Params.TimeZone)
	if err != nil {
		return nil, err
	}
	period := insights.Period{DayCount: int(request.Params.Days), Location: location}
	trends, err := h.Insights.GetMemberTrends(ctx, getUserID(ctx), request.UserID, period)
	if err != nil {
		return nil, err
	}
	return openapi.GetMemberTrends200JSONResponse(convertTrends(trends)), nil
}

// GetTeamBenchmarks compares members with the team median.
func (h *Handler) GetTeamBenchmarks(
	ctx context.Context, request openapi.GetTeamBenchmarksRequestObject,
) (openapi.GetTeamBenchmarksResponseObject, error) {
	location, err := parseTimeZone(request.Params.TimeZone)
	if err != nil {
		return nil, err
	}
	period := insights.Period{DayCount: int(request.Params.Days), Location: location}
	benchmarks, err := h.Insights.GetBenchmarks(ctx, getUserID(ctx), period)
	if err != nil {
		return nil, err
	}
	return openapi.GetTeamBenchmarks200JSONResponse{
		Median:                convertSlice(benchmarks.Median, convertBenchmarkValue),
		QualifyingMemberCount: benchmarks.QualifyingMemberCount,
		Members:               convertSlice(benchmarks.Members, convertMemberBenchmark),
	}, nil
}

func convertTrends(trends insights.Trends) openapi.Trends {
	return openapi.Trends{
		CallCount:     trends.CallCount,
		StartDate:     types.Date{Time: trends.FirstDay},
		EndDate:       types.Date{Time: trends.LastDay},
		WeakestMetric: convertEnum[openapi.MetricKey](trends.WeakestMetric),
		Metrics:       convertSlice(trends.Metrics, convertMetricTrend),
	}
}

func convertMetricTrend(trend insights.MetricTrend) openapi.MetricTrend {
	return openapi.MetricTrend{
		Average: convertMetric(trend.Average),
		Change:  trend.Change,
		Points: convertSlice(trend.Points, func(point insights.Point) openapi.TrendPoint {
			return openapi.TrendPoint{Date: point.Date, Value: point.Value}
		}),
	}
}

func convertMemberBenchmark(benchmark insights.MemberBenchmark) openapi.MemberBenchmark {
	return openapi.MemberBenchmark{
		UserID:         benchmark.UserID,
		DisplayName:    benchmark.DisplayName,
		Role:           openapi.Role(benchmark.Role),
		CallCount:      benchmark.CallCount,
		HasEnoughCalls: len(benchmark.Values) > 0,
		Values:         convertSlice(benchmark.Values, convertBenchmarkValue),
	}
}

func convertBenchmarkValue(value insights.BenchmarkValue) openapi.BenchmarkValue {
	return openapi.BenchmarkValue{
		Key: openapi.MetricKey(value.Key), Value: value.Value, Comparison: (*openapi.Comparison)(value.Comparison),
	}
}
