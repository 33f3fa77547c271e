package httpapi

import (
	"context"

	"ringside/server/internal/contacts"
	"ringside/server/internal/openapi"
)

// ListContacts returns a page of contacts.
func (h *Handler) ListContacts(
	ctx context.Context, request openapi.ListContactsRequestObject,
) (openapi.ListContactsResponseObject, error) {
	parameters := request.Params
	filter := contacts.Filter{Query: getValueOrZero(parameters.Query), PhoneE164: getValueOrZero(parameters.PhoneE164)}
	page, err := h.Contacts.ListContacts(ctx, getUserID(ctx), filter, newPageRequest(parameters.Cursor, parameters.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListContacts200JSONResponse{Items: convertSlice(page.Items, convertContact), NextCursor: page.NextCursor}, nil
}

// CreateContact stores a new contact.
func (h *Handler) CreateContact(
	ctx context.Context, request openapi.CreateContactRequestObject,
) (openapi.CreateContactResponseObject, error) {
	body := request.Body
	entry, err := h.Contacts.CreateContact(ctx, getUserID(ctx), body.ID, contacts.Fields{
		Name: body.Name, Company: body.Company, PhoneE164: body.PhoneE164,
		Extension: body.Extension, Email: body.Email, Notes: body.Notes,
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateContact201JSONResponse(convertContact(entry)), nil
}

// GetContact returns one contact.
func (h *Handler) GetContact(
	ctx context.Context, request openapi.GetContactRequestObject,
) (openapi.GetContactResponseObject, error) {
	entry, err := h.Contacts.GetContact(ctx, getUserID(ctx), request.ContactID)
	if err != nil {
		return nil, err
	}
	return openapi.GetContact200JSONResponse(convertContact(entry)), nil
}

// UpdateContact replaces the fields of a contact.
func (h *Handler) UpdateContact(
	ctx context.Context, request openapi.UpdateContactRequestObject,
) (openapi.UpdateContactResponseObject, error) {
	body := request.Body
	entry, err := h.Contacts.UpdateContact(ctx, getUserID(ctx), request.ContactID, contacts.Fields{
		Name: body.Name, Company: body.Company, PhoneE164: body.PhoneE164,
		Extension: body.Extension, Email: body.Email, Notes: body.Notes,
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateContact200JSONResponse(convertContact(entry)), nil
}

// DeleteContact removes a contact.
func (h *Handler) DeleteContact(
	ctx context.Context, request openapi.DeleteContactRequestObject,
) (openapi.DeleteContactResponseObject, error) {
	return openapi.DeleteContact204Response{}, h.Contacts.DeleteContact(ctx, getUserID(ctx), request.ContactID)
}

func convertContact(entry contacts.Entry) openapi.Contact {
	return openapi.Contact{
		ID:         entry.ID,
		Name:       entry.Name,
		Company:    entry.Company,
		PhoneE164:  entry.PhoneE164,
		Extension:  entry.Extension,
		Email:      entry.Email,
		Notes:      entry.Notes,
		DoNotCall:  entry.DoNotCall,
		LastCallAt: entry.LastCallAt,
		CreatedAt:  entry.CreatedAt,
		UpdatedAt:  entry.UpdatedAt,
	}
}
