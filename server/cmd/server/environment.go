package main

import (
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"ringside/server/internal/app"
	"ringside/server/internal/phone"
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
	// The zero values of these three keep the defaults.
	AllowedCallRegions     []string `env:"ALLOWED_CALL_REGIONS"`
	MaxLiveCalls           uint16   `env:"MAX_LIVE_CALLS"`
	RecordingRetentionDays uint16   `env:"RECORDING_RETENTION_DAYS"`

	Analyst     llm.Config
	Identity    oidc.Config
	Mail        smtp.Config
	Storage     s3.Config
	Transcriber speech.Config
	Trunk       sip.Config
}

func (e environment) buildSettings() (app.Settings, error) {
	settings := app.DefaultSettings()
	if len(e.TokenSecret) < minTokenSecretBytes {
		return settings, fmt.Errorf("TOKEN_SECRET must have at least %d bytes", minTokenSecretBytes)
	}
	allowedRegions, err := e.getAllowedRegions()
	if err != nil {
		return settings, err
	}
	settings.TrustedProxies = normalizeEach(e.TrustedProxies, strings.ToLower)
	settings.Auth.TokenSecret = []byte(e.TokenSecret)
	settings.Auth.SignUpEmailDomains = normalizeEach(e.SignUpEmailDomains, strings.ToLower)
	settings.Calls.AllowedRegions = allowedRegions
	settings.Calls.RecordingRetention = time.Duration(e.RecordingRetentionDays) * 24 * time.Hour
	if e.MaxLiveCalls > 0 {
		settings.Calls.MaxLiveCalls = int(e.MaxLiveCalls)
	}
	return settings, nil
}

func (e environment) getAllowedRegions() ([]string, error) {
	if len(e.AllowedCallRegions) == 0 {
		region := phone.GetRegion(e.Trunk.CallerID)
		if region == "" {
			return nil, errors.New("SIP_CALLER_ID has no known country; set ALLOWED_CALL_REGIONS")
		}
		return []string{region}, nil
	}
	regions := normalizeEach(e.AllowedCallRegions, strings.ToUpper)
	for _, region := range regions {
		if !phone.IsKnownRegion(region) {
			return nil, fmt.Errorf("ALLOWED_CALL_REGIONS holds %q, which is not an ISO 3166-1 country code", region)
		}
	}
	return regions, nil
}

func normalizeEach(values []string, changeCase func(string) string) []string {
	var normalized []string
	for _, value := range values {
		normalized = append(normalized, changeCase(strings.TrimSpace(value)))
	}
	return normalized
}
