package test

import (
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
	"ringside/server/test/testserver"
)

func buildNewContact(name, phoneE164 string) openapi.NewContact {
	return openapi.NewContact{ID: uuid.New(), Name: name, PhoneE164: phoneE164}
}

func postNewContact(client *testserver.Client, contact openapi.NewContact) openapi.Contact {
	return testserver.Decode[openapi.Contact](client.Post(contact, "/contacts"))
}

func createContact(client *testserver.Client, name, phoneE164 string) openapi.Contact {
	return postNewContact(client, buildNewContact(name, phoneE164))
}

func listContactNames(client *testserver.Client, query url.Values) (names []string, nextCursor *string) {
	page := testserver.Decode[openapi.ContactPage](client.Get("/contacts?%s", query.Encode()))
	for _, contact := range page.Items {
		names = append(names, contact.Name)
	}
	return names, page.NextCursor
}

func TestWritingContacts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	t.Run("a repeated create stores one contact", func(t *testing.T) {
		client, contact := server.BindTest(t).SignUp(), buildNewContact("Dana", "+14155550132")
		postNewContact(client, contact)

		postNewContact(client, contact)

		actual, _ := listContactNames(client, nil)
		assert.Equal(t, []string{"Dana"}, actual)
	})

	t.Run("a duplicate number names the existing contact", func(t *testing.T) {
		client := server.BindTest(t).SignUp()
		existing := createContact(client, "Dana", "+14155550132")

		response := client.Post(buildNewContact("Other", "+14155550132"), "/contacts")

		assert.Equal(t, &existing.ID, response.RequireError(openapi.ErrorCodeDuplicateContact).ResourceID)
	})

	t.Run("one number with another extension is another contact", func(t *testing.T) {
		client, colleague := server.BindTest(t).SignUp(), buildNewContact("Colleague", "+14155550132")
		colleague.Extension = new("204")
		createContact(client, "Dana", "+14155550132")

		client.Post(colleague, "/contacts").RequireSuccess()
	})

	t.Run("an edit to another contact's number is refused", func(t *testing.T) {
		client := server.BindTest(t).SignUp()
		createContact(client, "Dana", "+14155550132")
		contact := createContact(client, "Tom", "+14155550133")

		client.Put(openapi.ContactInput{Name: "Tom", PhoneE164: "+14155550132"}, "/contacts/%s", contact.ID).
			RequireError(openapi.ErrorCodeDuplicateContact)
	})

	t.Run("an edit clears an omitted field", func(t *testing.T) {
		client, input := server.BindTest(t).SignUp(), buildNewContact("Dana", "+14155550132")
		input.Company = new("Northwind")
		postNewContact(client, input)

		response := client.Put(openapi.ContactInput{Name: "Dana", PhoneE164: "+14155550132"}, "/contacts/%s", input.ID)

		assert.Nil(t, testserver.Decode[openapi.Contact](response).Company)
	})

	t.Run("an invalid number is refused", func(t *testing.T) {
		server.BindTest(t).SignUp().Post(buildNewContact("Dana", "12"), "/contacts").RequireError(openapi.ErrorCodeInvalidPhoneNumber)
	})

	t.Run("deleting a contact unlinks its calls", func(t *testing.T) {
		client := server.BindTest(t).SignUp()
		contact := createContact(client, "Dana", "+14155550132")
		call := client.InsertScoredCall(time.Now(), 70, func(call *model.Call) { call.ContactID = &contact.ID })

		client.Delete("/contacts/%s", contact.ID).RequireSuccess()

		var actual model.Call
		require.NoError(t, server.DB.Take(&actual, "id = ?", call.ID).Error)
		assert.Nil(t, actual.ContactID)
	})

	t.Run("a block outlives its contact", func(t *testing.T) {
		client := server.BindTest(t).SignUp()
		contact := createContact(client, "Dana", "+14155550132")
		client.Post(openapi.BlockedNumber{PhoneE164: "+14155550132"}, "/blocked-numbers").RequireSuccess()
		client.Delete("/contacts/%s", contact.ID).RequireSuccess()

		assert.True(t, createContact(client, "Dana", "+14155550132").DoNotCall)
	})

	t.Run("unblocking clears the block", func(t *testing.T) {
		client := server.BindTest(t).SignUp()
		client.Post(openapi.BlockedNumber{PhoneE164: "+14155550132"}, "/blocked-numbers").RequireSuccess()

		client.Delete("/blocked-numbers?phoneE164=%s", url.QueryEscape("+14155550132")).RequireSuccess()

		assert.Empty(t, testserver.Decode[openapi.BlockedNumberPage](client.Get("/blocked-numbers")).Items)
	})
}

func TestListingContacts(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	jose := buildNewContact("José Muñoz", "+12125550188")
	jose.Company = new("Acme")
	createContact(client, "Zoë O'Neil", "+442079460958")
	postNewContact(client, jose)
	createContact(client, "émile Roy", "+14155550132")

	t.Run("pages are sorted by name without regard to case or accents", func(t *testing.T) {
		client := client.BindTest(t)
		firstPage, cursor := listContactNames(client, url.Values{"limit": {"2"}})
		secondPage, _ := listContactNames(client, url.Values{"limit": {"2"}, "cursor": {*cursor}})

		assert.Equal(t, []string{"émile Roy", "José Muñoz"}, firstPage)
		assert.Equal(t, []string{"Zoë O'Neil"}, secondPage)
	})

	for query, expected := range map[string][]string{
		"munoz":     {"José Muñoz"},
		"ACME jos":  {"José Muñoz"},
		"(415) 555": {"émile Roy"},
		"020 7946":  {"Zoë O'Neil"},
		"o'n":       {"Zoë O'Neil"},
		"%":         nil,
	} {
		t.Run("search for "+query, func(t *testing.T) {
			actual, _ := listContactNames(client.BindTest(t), url.Values{"query": {query}})

			assert.Equal(t, expected, actual)
		})
	}
}
