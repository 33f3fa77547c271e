// Package httpapi serves openapi.yaml. Its handlers convert between the API's
// types and the feature packages, and hold no rules.
package httpapi

import (
	"ringside/server/internal/accounts"
	"ringside/server/internal/analysis"
	"ringside/server/internal/auth"
	"ringside/server/internal/calls"
	"ringside/server/internal/coach"
	"ringside/server/internal/contacts"
	"ringside/server/internal/disc"
	"ringside/server/internal/insights"
	"ringside/server/internal/privacy"
	"ringside/server/internal/realtime"
	"ringside/server/internal/teams"
)

// Handler implements openapi.StrictServerInterface.
type Handler struct {
	Accounts *accounts.Service
	Analysis *analysis.Service
	Auth     *auth.Service
	Calls    *calls.Service
	Coach    *coach.Service
	Contacts *contacts.Service
	Disc     *disc.Service
	Events   *realtime.Hub
	Insights *insights.Service
	Privacy  *privacy.Service
	Teams    *teams.Service
}
