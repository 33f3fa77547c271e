package worker

import (
	"fmt"
	"log/slog"
)

// queueLogger sends asynq's log to slog.
type queueLogger struct{}

func (queueLogger) Debug(arguments ...any) { slog.Debug(fmt.Sprint(arguments...)) }
func (queueLogger) Info(arguments ...any)  { slog.Info(fmt.Sprint(arguments...)) }
func (queueLogger) Warn(arguments ...any)  { slog.Warn(fmt.Sprint(arguments...)) }
func (queueLogger) Error(arguments ...any) { slog.Error(fmt.Sprint(arguments...)) }
func (queueLogger) Fatal(arguments ...any) { slog.Error(fmt.Sprint(arguments...)) }
