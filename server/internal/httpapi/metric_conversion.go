package httpapi

import (
	"ringside/server/internal/openapi"
	"ringside/server/internal/scoring"
)

func convertMetric(metric scoring.Metric) openapi.Metric {
	return openapi.Metric{
		Key:       openapi.MetricKey(metric.Key),
		Value:     metric.Value,
		Band:      convertEnum[openapi.Band](metric.Band),
		TargetMin: metric.TargetMin,
		TargetMax: metric.TargetMax,
		ScaleMax:  metric.ScaleMax,
	}
}
