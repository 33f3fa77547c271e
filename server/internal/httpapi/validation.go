package httpapi

import (
	"bytes"
	"errors"
	"io"
	"net/http"
	"net/url"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"ringside/server/internal/apperror"
	"ringside/server/internal/database"
)

const maxJSONBodyBytes = 1 << 20

// validateRequest refuses a request that does not match its operation. The
// handler of an upload streams the body and sets its own limit.
func (t operationTable) validateRequest(c *gin.Context) {
	route := t.getRoute(c)
	requestBody := route.Operation.RequestBody
	hasJSONBody := requestBody != nil && requestBody.Value.Content.Get(gin.MIMEJSON) != nil
	if err := checkQueryText(c.Request.URL.Query()); err != nil {
		writeError(c, err)
		return
	}
	if hasJSONBody {
		if err := bufferJSONBody(c); err != nil {
			writeRequestError(c, err)
			return
		}
	}
	pathParameters := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParameters,
		Route:      route,
		Options: &openapi3filter.Options{
			ExcludeRequestBody: !hasJSONBody,
			AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
		},
	})
	if err != nil {
		writeRequestError(c, err)
	}
}

// checkQueryText refuses text that PostgreSQL cannot store.
func checkQueryText(query url.Values) error {
	for name, values := range query {
		if text := strings.Join(values, ""); !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
			return apperror.NewInvalidInput(name, "must be UTF-8 without NUL characters")
		}
	}
	return nil
}

// bufferJSONBody enforces the size limit and refuses NUL characters, which
// PostgreSQL cannot store.
func bufferJSONBody(c *gin.Context) error {
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodyBytes))
	if err != nil {
		return err
	}
	if database.ContainsEncodedNUL(body) {
		return apperror.New(apperror.InvalidInput, "the body must not contain NUL characters")
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	return nil
}

// describeRequestError names the field and the limit that a request violated.
func describeRequestError(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		result := apperror.New(apperror.PayloadTooLarge, "the body exceeds %d bytes", sizeError.Limit)
		result.Limit = int(sizeError.Limit)
		return result
	}
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return apperror.New(apperror.InvalidInput, "%s", err)
	}
	field := strings.Join(schemaError.JSONPointer(), ".")
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	result := apperror.NewInvalidInput(field, "is invalid: "+schemaError.Reason)
	switch schemaError.SchemaField {
	case "maxLength":
		result.Limit = int(*schemaError.Schema.MaxLength)
	case "maxItems":
		result.Limit = int(*schemaError.Schema.MaxItems)
	case "maximum":
		result.Limit = int(*schemaError.Schema.Max)
	}
	return result
}
