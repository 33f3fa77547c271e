package httpapi

import (
	"net/http"
	_ "time/tzdata" // The host may lack the zone database.
)

// streamedResponse is the response of an operation that writes its own body.
type streamedResponse func(http.ResponseWriter) error

func (write streamedResponse) VisitStreamAudioResponse(writer http.ResponseWriter) error {
	return write(writer)
}

func (write streamedResponse) VisitStreamEventsResponse(writer http.ResponseWriter) error {
	return write(writer)
}

func (write streamedResponse) VisitExportUserDataResponse(writer http.ResponseWriter) error {
	return write(writer)
}
