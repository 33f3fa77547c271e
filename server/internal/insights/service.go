// Package insights aggregates scorecards into trends and benchmarks.
package insights

import (
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
)

// Service aggregates scorecards into trends and benchmarks.
type Service struct {
	DB    *gorm.DB
	Clock clockwork.Clock
}
