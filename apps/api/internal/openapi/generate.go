// Package openapi holds the strict server and the types that are generated from openapi.yaml.
package openapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
