package provider

import (
	"errors"
	"net/url"
	"strings"
)

// BuildEndpointURL returns the URL of path on a speech or language model server,
// whose baseURL may or may not end in /v1.
func BuildEndpointURL(baseURL, path string) (string, error) {
	address, err := url.Parse(baseURL)
	if err != nil || (address.Scheme != "http" && address.Scheme != "https") || address.Host == "" {
		return "", errors.New("must be an http or https URL")
	}
	return strings.TrimSuffix(strings.TrimRight(baseURL, "/"), "/v1") + "/v1" + path, nil
}
