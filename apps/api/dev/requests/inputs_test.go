package requests_test

import (
	"encoding/json"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"rondel/dev/requests"
)

const (
	inBody = "body"
	// firstElement is the segment that selects an array's first element.
	firstElement = "0"
)

// input is a parameter, or a value at any depth of a body, as openapi.yaml declares it.
type input struct {
	location string
	segments []string
	schema   *openapi3.Schema
}

func (i input) String() string { return i.location + " " + strings.Join(i.segments, ".") }

func listInputs(operationID string) []input {
	route := requests.Routes[operationID]
	var inputs []input
	for _, parameter := range slices.Concat(route.PathItem.Parameters, route.Operation.Parameters) {
		inputs = append(inputs, input{parameter.Value.In, []string{parameter.Value.Name}, parameter.Value.Schema.Value})
	}
	if body := route.Operation.RequestBody; body != nil {
		for _, mediaType := range body.Value.Content {
			inputs = append(inputs, listNestedInputs(nil, mediaType.Schema.Value)...)
		}
	}
	return inputs
}

func listNestedInputs(segments []string, schema *openapi3.Schema) []input {
	if len(schema.AllOf) == 1 {
		schema = schema.AllOf[0].Value
	}
	var inputs []input
	if len(segments) > 0 && schema.Format != "binary" {
		inputs = append(inputs, input{inBody, segments, schema})
	}
	children := maps.Clone(schema.Properties)
	if schema.Items != nil {
		children = openapi3.Schemas{firstElement: schema.Items}
	}
	if schema.AdditionalProperties.Schema != nil {
		children = openapi3.Schemas{"bore": schema.AdditionalProperties.Schema}
	}
	for _, name := range slices.Sorted(maps.Keys(children)) {
		inputs = append(inputs, listNestedInputs(append(slices.Clone(segments), name), children[name].Value)...)
	}
	return inputs
}

// replaceValue returns a copy of request in which the input has value.
func (i input) replaceValue(t *testing.T, request requests.Request, value any) requests.Request {
	t.Helper()
	encoded, err := json.Marshal(request)
	require.NoError(t, err)
	var copied requests.Request
	require.NoError(t, json.Unmarshal(encoded, &copied))
	values := map[string]*requests.Values{openapi3.ParameterInPath: &copied.Path, openapi3.ParameterInQuery: &copied.Query, inBody: &copied.Body}[i.location]
	*values, _ = setNestedValue(*values, i.segments, value).(requests.Values)
	return copied
}

func setNestedValue(container any, segments []string, value any) any {
	if len(segments) == 0 {
		return value
	}
	if segments[0] == firstElement {
		elements, _ := container.([]any)
		return []any{setNestedValue(append(elements, nil)[0], segments[1:], value)}
	}
	object, _ := container.(requests.Values)
	if object == nil {
		object = requests.Values{}
	}
	object[segments[0]] = setNestedValue(object[segments[0]], segments[1:], value)
	return object
}
