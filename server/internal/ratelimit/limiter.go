// Package ratelimit counts requests in Redis, so that all instances share one limit.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"log/slog"
	"net/netip"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"ringside/server/internal/apperror"
)

// Rule allows Limit units in a Window that starts with the first unit.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
	Code   apperror.Code
}

// Limits holds the number of units that each rule allows.
type Limits struct {
	AttemptsPerAccountPerMinute int
	AttemptsPerAddressPerMinute int
	ModelRequestsPerMinute      int
	ModelRequestsPerDay         int
	InvitesPerDay               int
}

// DefaultLimits are the production limits.
var DefaultLimits = Limits{
	AttemptsPerAccountPerMinute: 10,
	AttemptsPerAddressPerMinute: 100,
	ModelRequestsPerMinute:      20,
	ModelRequestsPerDay:         500,
	InvitesPerDay:               200,
}

const day = 24 * time.Hour

// A refused request is not counted, so one oversized batch does not use up the window.
var consumeScript = redis.NewScript(`
if tonumber(redis.call("GET", KEYS[1]) or 0) + ARGV[1] > tonumber(ARGV[2]) then return 0 end
redis.call("INCRBY", KEYS[1], ARGV[1])
if redis.call("PTTL", KEYS[1]) < 0 then redis.call("PEXPIRE", KEYS[1], ARGV[3]) end
return 1`)

// Limiter enforces the Limits. While Redis is down it refuses with Unavailable.
type Limiter struct {
	Redis     redis.UniversalClient
	Namespace string
	Limits    Limits
}

// CountAttempt counts one guess at a password or code. The action separates
// kinds of guess, and account is an email or a user ID.
func (l *Limiter) CountAttempt(ctx context.Context, action, account, ipAddress string) error {
	perAddress := Rule{action + "_per_address", l.Limits.AttemptsPerAddressPerMinute, time.Minute, apperror.RateLimited}
	if err := l.Consume(ctx, perAddress, getAddressSubject(ipAddress), 1); err != nil {
		return err
	}
	perAccount := Rule{action + "_per_account", l.Limits.AttemptsPerAccountPerMinute, time.Minute, apperror.RateLimited}
	return l.Consume(ctx, perAccount, account, 1)
}

// getAddressSubject counts an IPv6 address by its /64, all of which one client can use.
func getAddressSubject(ipAddress string) string {
	address, err := netip.ParseAddr(ipAddress)
	if err != nil || address.Unmap().Is4() {
		return ipAddress
	}
	return netip.PrefixFrom(address, 64).Masked().String()
}

// CountModelRequest counts one model request that the user started.
func (l *Limiter) CountModelRequest(ctx context.Context, userID uuid.UUID) error {
	perMinute := Rule{"model_requests_per_minute", l.Limits.ModelRequestsPerMinute, time.Minute, apperror.RateLimited}
	if err := l.Consume(ctx, perMinute, userID.String(), 1); err != nil {
		return err
	}
	perDay := Rule{"model_requests_per_day", l.Limits.ModelRequestsPerDay, day, apperror.DailyModelLimit}
	return l.Consume(ctx, perDay, userID.String(), 1)
}

// CountInvites counts invites that the user sends.
func (l *Limiter) CountInvites(ctx context.Context, userID uuid.UUID, inviteCount int) error {
	perDay := Rule{"invites_per_day", l.Limits.InvitesPerDay, day, apperror.DailyInviteLimit}
	return l.Consume(ctx, perDay, userID.String(), inviteCount)
}

// Consume counts unitCount units against rule for subject, or returns the
// rule's error. The subject is hashed so that Redis holds no personal data.
func (l *Limiter) Consume(ctx context.Context, rule Rule, subject string, unitCount int) error {
	key := fmt.Sprintf("%s:limit:%s:%x", l.Namespace, rule.Name, sha256.Sum256([]byte(subject)))
	isAllowed, err := consumeScript.Run(ctx, l.Redis, []string{key}, unitCount, rule.Limit, rule.Window.Milliseconds()).Bool()
	if err != nil {
		slog.ErrorContext(ctx, "rate limit check failed", "rule", rule.Name, "error", err)
		return apperror.New(apperror.Unavailable, "the rate limit cannot be checked")
	}
	if !isAllowed {
		message := fmt.Sprintf("%s is limited to %d in %s", rule.Name, rule.Limit, rule.Window)
		return &apperror.Error{Code: rule.Code, Message: message, Limit: rule.Limit}
	}
	return nil
}
