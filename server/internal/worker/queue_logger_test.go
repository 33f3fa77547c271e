package worker

import (
	"log/slog"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestRepeatedQueueErrorIsLoggedOncePerMinute(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var output strings.Builder
		logger := newQueueLogger(slog.New(slog.NewTextHandler(&output, nil)))

		for range 150 {
			logger.Error("Dequeue error")
			time.Sleep(time.Second)
		}

		assert.Equal(t, 3, strings.Count(output.String(), "Dequeue error"))
	})
}

func TestQueueErrorDoesNotSuppressAnotherMessage(t *testing.T) {
	var output strings.Builder
	logger := newQueueLogger(slog.New(slog.NewTextHandler(&output, nil)))

	logger.Error("Dequeue error")
	logger.Error("recovering from panic")

	assert.Contains(t, output.String(), "recovering from panic")
}
