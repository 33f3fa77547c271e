package test

import (
	"bytes"
	"fmt"
	"mime/multipart"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/openapi"
	"ringside/server/test/testserver"
)

const (
	importQuery  = "region=US&isPreview=false"
	previewQuery = "region=US&isPreview=true"
	danaCSV      = "Name,Company,Phone,Email,Notes\nDana Whitfield,Northwind,415-555-0132 x12,dana@example.com,Mornings\n"
)

func uploadContactFile(client *testserver.Client, query, content string) *testserver.Response {
	client.T.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile("file", "contacts.csv")
	require.NoError(client.T, err)
	_, err = file.Write([]byte(content))
	require.NoError(client.T, err)
	require.NoError(client.T, form.Close())
	header := http.Header{"Content-Type": {form.FormDataContentType()}}
	return client.SendRequest(http.MethodPost, "/contact-imports?"+query, header, body.Bytes())
}

func importContactFile(client *testserver.Client, query, content string) openapi.ContactImportResult {
	client.T.Helper()
	return testserver.Decode[openapi.ContactImportResult](uploadContactFile(client, query, content))
}

func listImportedContacts(client *testserver.Client) []openapi.Contact {
	client.T.Helper()
	return testserver.Decode[openapi.ContactPage](client.Get("/contacts")).Items
}

func TestImportContactsStoresEveryField(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()

	importContactFile(client, importQuery, danaCSV)

	contacts := listImportedContacts(client)
	require.Len(t, contacts, 1)
	actual := contacts[0]
	assert.Equal(t,
		[]string{"Dana Whitfield", "Northwind", "+14155550132", "12", "dana@example.com", "Mornings"},
		[]string{actual.Name, *actual.Company, actual.PhoneE164, *actual.Extension, *actual.Email, *actual.Notes})
}

func TestImportContactsPreviewStoresNothing(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()

	result := importContactFile(client, previewQuery, "Name,Phone,Do Not Call\nDana,4155550132,yes")

	assert.Equal(t, []openapi.ImportRow{{Row: 2, Name: "Dana", Phone: "+14155550132", DoNotCall: true}}, result.AddedRows)
	assert.Empty(t, listImportedContacts(client))
	assert.Empty(t, testserver.Decode[openapi.BlockedNumberPage](client.Get("/blocked-numbers")).Items)
}

func TestImportContactsTwiceAddsNothing(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	importContactFile(client, importQuery, danaCSV)

	result := importContactFile(client, importQuery, danaCSV)

	require.Len(t, result.SkippedRows, 1)
	assert.EqualValues(t, "already_exists", *result.SkippedRows[0].SkipReason)
	assert.Len(t, listImportedContacts(client), 1)
}

func TestImportContactsIgnoresContactsOfOtherUsers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	importContactFile(server.SignUp(), importQuery, danaCSV)

	assert.Equal(t, 1, importContactFile(server.SignUp(), importQuery, danaCSV).AddedCount)
}

func TestImportContactsBlocksNumberOfDuplicateRow(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	importContactFile(client, importQuery, "Name,Phone\nDana,4155550132")

	importContactFile(client, importQuery, "Name,Phone,Do Not Call\nDana,4155550132,TRUE")

	assert.True(t, listImportedContacts(client)[0].DoNotCall)
}

func TestImportContactsKeepsBlockWhenFileClearsIt(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()
	importContactFile(client, importQuery, "Name,Phone,Do Not Call\nDana,4155550132,TRUE")

	importContactFile(client, importQuery, "Name,Phone,Do Not Call\nDana,4155550132,FALSE")

	assert.True(t, listImportedContacts(client)[0].DoNotCall)
}

func TestImportContactsWithAmbiguousColumnsStoresNothing(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()

	result := importContactFile(client, importQuery, "Name,Phone,Phone\nDana,4155550132,4155550133")

	assert.EqualValues(t, "ambiguous_phone_column", *result.Problem)
	assert.Empty(t, listImportedContacts(client))
}

func TestImportContactsAppliesColumnRoles(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()

	importContactFile(client, importQuery+"&columnRoles=name,ignore,phone", "Name,Phone,Phone\nDana,4155550132,4155550133")

	assert.Equal(t, "+14155550133", listImportedContacts(client)[0].PhoneE164)
}

func TestImportContactsReadsNationalNumbersInRegion(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()

	result := importContactFile(client, "region=GB&isPreview=true", "Name,Phone\nZoë,020 7946 0958")

	assert.Equal(t, "+442079460958", result.AddedRows[0].Phone)
}

func TestImportContactsRefusesFileOver10MB(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignUp()

	actual := uploadContactFile(client, importQuery, strings.Repeat("a", 10<<20+1)).RequireError("payload_too_large")

	assert.Equal(t, 10<<20, *actual.Limit)
}

func BenchmarkImportContacts20000Rows(b *testing.B) {
	var content strings.Builder
	content.WriteString("First Name,Last Name,Company,Fax,Phone,Mobile,Email,Notes,Do Not Call\n")
	for index := range 20_000 {
		fmt.Fprintf(&content, "José,Muñoz %[1]d,\"Acme, Inc.\",,(415) 2%06[1]d,(212) 2%06[1]d,j%[1]d@example.com,Met at the expo,%[2]t\n",
			index, index%20 == 0)
	}
	server := testserver.Start(b)

	for b.Loop() {
		b.StopTimer()
		client := server.SignUp()
		b.StartTimer()
		require.Equal(b, 20_000, importContactFile(client, importQuery, content.String()).AddedCount)
	}
}
