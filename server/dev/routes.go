package main

import (
	"encoding/json"
	"net/http"
	"regexp"

	"ringside/server/dev/fake"
)

var previewOriginPattern = regexp.MustCompile(`^http://(127\.0\.0\.1|localhost)(:\d+)?$`)

// addDevelopmentRoutes returns the API with the routes of the fakes.
func addDevelopmentRoutes(api http.Handler, services *services) *http.ServeMux {
	routes := http.NewServeMux()
	routes.Handle("/", api)
	if services.fakeMailer != nil {
		routes.Handle("GET /dev/mails", newMailListHandler(services.fakeMailer))
	}
	if services.fakeIssuer != nil {
		routes.Handle(issuerPath+"/", http.StripPrefix(issuerPath, services.fakeIssuer))
	}
	router := http.NewServeMux()
	router.Handle("/", allowPreviewOrigin(routes))
	return router
}

// allowPreviewOrigin lets the browser preview, on another local port, call next.
func allowPreviewOrigin(next http.Handler) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		header, origin := writer.Header(), request.Header.Get("Origin")
		header.Add("Vary", "Origin")
		if previewOriginPattern.MatchString(origin) {
			header.Set("Access-Control-Allow-Origin", origin)
			header.Set("Access-Control-Allow-Methods", "GET, POST, PUT, PATCH, DELETE")
			header.Set("Access-Control-Allow-Headers", "Authorization, *")
			header.Set("Access-Control-Expose-Headers", "*")
			header.Set("Access-Control-Max-Age", "600")
		}
		if request.Method == http.MethodOptions {
			writer.WriteHeader(http.StatusNoContent)
			return
		}
		next.ServeHTTP(writer, request)
	}
}

func newMailListHandler(mailer *fake.Mailer) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		mails := []map[string]string{}
		for _, mail := range mailer.ListMails(request.URL.Query().Get("to")) {
			mails = append(mails, map[string]string{"to": mail.To, "subject": mail.Subject, "body": mail.Body})
		}
		writer.Header().Set("Content-Type", "application/json")
		// This fails only when the client has gone.
		_ = json.NewEncoder(writer).Encode(mails)
	}
}
