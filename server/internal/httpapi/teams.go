package httpapi

import (
	"context"

	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
)

// GetTeam returns the user's team.
func (h *Handler) GetTeam(
	ctx context.Context, _ openapi.GetTeamRequestObject,
) (openapi.GetTeamResponseObject, error) {
	team, err := h.Teams.GetTeam(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetTeam200JSONResponse(convertTeam(team)), nil
}

// CreateTeam creates a team.
func (h *Handler) CreateTeam(
	ctx context.Context, request openapi.CreateTeamRequestObject,
) (openapi.CreateTeamResponseObject, error) {
	team, err := h.Teams.CreateTeam(ctx, getUserID(ctx), request.Body.Name)
	if err != nil {
		return nil, err
	}
	return openapi.CreateTeam201JSONResponse(convertTeam(team)), nil
}

// RenameTeam renames the team.
func (h *Handler) RenameTeam(
	ctx context.Context, request openapi.RenameTeamRequestObject,
) (openapi.RenameTeamResponseObject, error) {
	team, err := h.Teams.RenameTeam(ctx, getUserID(ctx), request.Body.Name)
	if err != nil {
		return nil, err
	}
	return openapi.RenameTeam200JSONResponse(convertTeam(team)), nil
}

// JoinTeam redeems an invite code.
func (h *Handler) JoinTeam(
	ctx context.Context, request openapi.JoinTeamRequestObject,
) (openapi.JoinTeamResponseObject, error) {
	team, err := h.Teams.JoinTeam(ctx, getUserID(ctx), request.Body.Code, getClientIP(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.JoinTeam200JSONResponse(convertTeam(team)), nil
}

// DissolveTeam deletes the team.
func (h *Handler) DissolveTeam(
	ctx context.Context, _ openapi.DissolveTeamRequestObject,
) (openapi.DissolveTeamResponseObject, error) {
	return openapi.DissolveTeam204Response{}, h.Teams.DissolveTeam(ctx, getUserID(ctx))
}

// LeaveTeam removes the user from the team.
func (h *Handler) LeaveTeam(
	ctx context.Context, _ openapi.LeaveTeamRequestObject,
) (openapi.LeaveTeamResponseObject, error) {
	return openapi.LeaveTeam204Response{}, h.Teams.LeaveTeam(ctx, getUserID(ctx))
}

// RemoveMember removes a member from the team.
func (h *Handler) RemoveMember(
	ctx context.Context, request openapi.RemoveMemberRequestObject,
) (openapi.RemoveMemberResponseObject, error) {
	return openapi.RemoveMember204Response{}, h.Teams.RemoveMember(ctx, getUserID(ctx), request.UserID)
}

// SetMemberRole changes a member's role.
func (h *Handler) SetMemberRole(
	ctx context.Context, request openapi.SetMemberRoleRequestObject,
) (openapi.SetMemberRoleResponseObject, error) {
	return openapi.SetMemberRole204Response{}, h.Teams.SetMemberRole(ctx, getUserID(ctx), request.UserID, model.Role(request.Body.Role))
}

func convertTeam(team model.Team) openapi.Team {
	return openapi.Team{
		ID:        team.ID,
		Name:      team.Name,
		CreatedAt: team.CreatedAt,
		Members: convertSlice(team.Members, func(member model.User) openapi.TeamMember {
			return openapi.TeamMember{
				UserID:      member.ID,
				DisplayName: member.DisplayName,
				Role:        openapi.Role(*member.TeamRole),
				JoinedAt:    *member.TeamJoinedAt,
			}
		}),
	}
}
