package provider

import "strings"

// BuildEndpointURL returns the URL of path on a speech or language model server,
// whose baseURL may or may not end in /v1.
func BuildEndpointURL(baseURL, path string) string {
	return strings.TrimSuffix(strings.TrimRight(baseURL, "/"), "/v1") + "/v1" + path
}
