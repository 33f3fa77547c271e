package telemetry

import (
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

var slowBuckets = []float64{0.1, 0.25, 0.5, 1, 2.5, 5, 10, 15, 30, 60, 120, 300}

var (
	requestDuration = promauto.NewHistogramVec(prometheus.HistogramOpts{
		Name: "ringside_request_duration_seconds",
		Help: "Duration of API requests.",
	}, []string{"route", "status"})

	taskDuration = promauto.NewHistogramVec(prometheus.HistogramOpts{
		Name:    "ringside_task_duration_seconds",
		Help:    "Duration of background tasks.",
		Buckets: slowBuckets,
	}, []string{"task", "failed"})

	// LiveCalls counts the calls that this instance carries.
	LiveCalls = promauto.NewGauge(prometheus.GaugeOpts{
		Name: "ringside_live_calls",
		Help: "Calls that this instance carries.",
	})

	// FeedbackLatency measures the seconds from hang-up to ready.
	FeedbackLatency = promauto.NewHistogram(prometheus.HistogramOpts{
		Name:    "ringside_feedback_latency_seconds",
		Help:    "Time from the end of a call until its feedback is ready.",
		Buckets: slowBuckets,
	})
)

// ObserveRequest records one API request.
func ObserveRequest(route string, status int, duration time.Duration) {
	requestDuration.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// ObserveTask records one run of a background task.
func ObserveTask(taskName string, hasFailed bool, duration time.Duration) {
	taskDuration.WithLabelValues(taskName, strconv.FormatBool(hasFailed)).Observe(duration.Seconds())
}
