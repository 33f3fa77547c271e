package main

import (
	"fmt"
	"log/slog"
	"strings"
	"time"

	"ringside/server/internal/app"
	"ringside/server/internal/calls"
	"ringside/server/internal/provider/llm"
	"ringside/server/internal/provider/oidc"
	"ringside/server/internal/provider/s3"
	"ringside/server/internal/provider/sip"
	"ringside/server/internal/provider/smtp"
	"ringside/server/internal/provider/speech"
)

const minTokenSecretBytes = 32

// environment holds every setting of the production server.
type environment struct {
	DatabaseURL        string     `env:"DATABASE_URL,notEmpty"`
	RedisURL           string     `env:"REDIS_URL,notEmpty"`
	TokenSecret        string     `env:"TOKEN_SECRET,notEmpty"`
	SignUpEmailDomains []string   `env:"SIGNUP_EMAIL_DOMAINS,notEmpty"`
	HTTPAddress        string     `env:"HTTP_ADDRESS"    envDefault:":8080"`
	MetricsAddress     string     `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9090"`
	LogLevel           slog.Level `env:"LOG_LEVEL"       envDefault:"info"`
	TrustedProxies     []string   `env:"TRUSTED_PROXIES"`
	// The zero values of these two keep the defaults.
	MaxLiveCalls           uint16 `env:"MAX_LIVE_CALLS"`
	RecordingRetentionDays uint16 `env:"RECORDING_RETENTION_DAYS"`

	Analyst     llm.Config
	Identity    oidc.Config
	Mail        smtp.Config
	Regions     calls.RegionConfig
	Storage     s3.Config
	Transcriber speech.Config
	Trunk       sip.Config
}

func (e environment) buildSettings() (app.Settings, error) {
	settings := app.DefaultSettings()
	if len(e.TokenSecret) < minTokenSecretBytes {
		return settings, fmt.Errorf("TOKEN_SECRET must have at least %d bytes", minTokenSecretBytes)
	}
	allowedRegions, err := e.Regions.ListAllowedRegions(e.Trunk.CallerID)
	if err != nil {
		return settings, err
	}
	settings.TrustedProxies = normalizeValues(e.TrustedProxies)
	settings.Auth.TokenSecret = []byte(e.TokenSecret)
	settings.Auth.SignUpEmailDomains = normalizeValues(e.SignUpEmailDomains)
	settings.Calls.AllowedRegions = allowedRegions
	settings.Calls.RecordingRetention = time.Duration(e.RecordingRetentionDays) * 24 * time.Hour
	if e.MaxLiveCalls > 0 {
		settings.Calls.MaxLiveCalls = int(e.MaxLiveCalls)
	}
	return settings, nil
}

func normalizeValues(values []string) []string {
	var normalized []string
	for _, value := range values {
		normalized = append(normalized, strings.ToLower(strings.TrimSpace(value)))
	}
	return normalized
}
