package worker

import (
	"fmt"
	"log/slog"
	"maps"
	"sync"
	"time"
)

const repeatedErrorInterval = time.Minute

// queueLogger sends asynq's log to slog. While Redis is down asynq reports each
// poll as an error, so the same error is logged once per repeatedErrorInterval.
type queueLogger struct {
	logger *slog.Logger

	mutex sync.Mutex
	// recentErrors holds the time at which each message was logged.
	recentErrors map[string]time.Time
}

func newQueueLogger(logger *slog.Logger) *queueLogger {
	return &queueLogger{logger: logger, recentErrors: map[string]time.Time{}}
}

func (l *queueLogger) Debug(arguments ...any) { l.logger.Debug(fmt.Sprint(arguments...)) }
func (l *queueLogger) Info(arguments ...any)  { l.logger.Info(fmt.Sprint(arguments...)) }
func (l *queueLogger) Warn(arguments ...any)  { l.logger.Warn(fmt.Sprint(arguments...)) }
func (l *queueLogger) Fatal(arguments ...any) { l.logger.Error(fmt.Sprint(arguments...)) }

func (l *queueLogger) Error(arguments ...any) {
	message := fmt.Sprint(arguments...)
	l.mutex.Lock()
	defer l.mutex.Unlock()
	maps.DeleteFunc(l.recentErrors, func(_ string, loggedAt time.Time) bool {
		return time.Since(loggedAt) >= repeatedErrorInterval
	})
	if _, isRecent := l.recentErrors[message]; !isRecent {
		l.recentErrors[message] = time.Now()
		l.logger.Error(message)
	}
}
