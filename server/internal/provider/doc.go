// Package provider declares the interfaces to the services outside the server.
// Its subpackages hold the adapters, which only entry points construct.
package provider
