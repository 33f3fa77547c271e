package httpapi

import (
	"context"

	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
	"ringside/server/internal/teams"
)

// ListInvites returns the pending and expired invites.
func (h *Handler) ListInvites(
	ctx context.Context, _ openapi.ListInvitesRequestObject,
) (openapi.ListInvitesResponseObject, error) {
	invites, err := h.Teams.ListInvites(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListInvites200JSONResponse{Items: convertSlice(invites, convertInvite)}, nil
}

// CreateInvites invites by email.
func (h *Handler) CreateInvites(
	ctx context.Context, request openapi.CreateInvitesRequestObject,
) (openapi.CreateInvitesResponseObject, error) {
	invites, skipped, err := h.Teams.CreateInvites(ctx, getUserID(ctx), request.Body.Emails)
	if err != nil {
		return nil, err
	}
	return openapi.CreateInvites201JSONResponse{
		Invites: convertSlice(invites, convertInvite),
		Skipped: convertSlice(skipped, func(item teams.SkippedEmail) openapi.SkippedInvite {
			return openapi.SkippedInvite{Email: item.Email, Reason: openapi.InviteSkipReason(item.Reason)}
		}),
	}, nil
}

// ResendInvite mails an invite again.
func (h *Handler) ResendInvite(
	ctx context.Context, request openapi.ResendInviteRequestObject,
) (openapi.ResendInviteResponseObject, error) {
	invite, err := h.Teams.ResendInvite(ctx, getUserID(ctx), request.InviteID)
	if err != nil {
		return nil, err
	}
	return openapi.ResendInvite200JSONResponse(convertInvite(invite)), nil
}

// RevokeInvite makes an invite unusable.
func (h *Handler) RevokeInvite(
	ctx context.Context, request openapi.RevokeInviteRequestObject,
) (openapi.RevokeInviteResponseObject, error) {
	return openapi.RevokeInvite204Response{}, h.Teams.RevokeInvite(ctx, getUserID(ctx), request.InviteID)
}

func convertInvite(invite model.Invite) openapi.Invite {
	return openapi.Invite{
		ID: invite.ID, Email: invite.Email, Status: openapi.InviteStatus(invite.Status), ExpiresAt: invite.ExpiresAt,
	}
}
