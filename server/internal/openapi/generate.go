// Package openapi holds the types and the strict Gin server that are generated
// from openapi.yaml.
package openapi

//go:generate go tool oapi-codegen -config codegen.yaml ../../openapi.yaml
