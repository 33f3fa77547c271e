package database

import (
	"fmt"

	"github.com/redis/go-redis/v9"
)

// OpenRedis returns a client for redisURL. It connects on first use.
func OpenRedis(redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	options.ContextTimeoutEnabled = true
	return redis.NewClient(options), nil
}
