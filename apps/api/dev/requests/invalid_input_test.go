package requests_test

import (
	"encoding/base64"
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"

	"rondel/dev/requests"
	"rondel/internal/apitest"
)

// mutation is a value for one input. Some are legal for some inputs, and must only not cause a 500.
type mutation struct {
	name          string
	value         any
	mustBeRefused bool
}

func listMutations(input input, isJSON bool) []mutation {
	schema := input.schema
	isText := schema.Type.Is(openapi3.TypeString)
	hasType := schema.Type != nil
	mutations := []mutation{
		{"NUL character", "a\x00b", true},
		{"text", "text", hasType && !isText},
		{"blank text", " ", false},
		{"negative number", -1, false},
		{"fraction", 1.5, schema.Type.Is(openapi3.TypeInteger) || isJSON && isText},
		{"number above 32 bits", json.Number("3000000000"), false},
		{"number above 64 bits", json.Number("99999999999999999999"), false},
	}
	if isJSON {
		mutations = append(mutations,
			mutation{"null", nil, false},
			mutation{"boolean", true, hasType && !schema.Type.Is(openapi3.TypeBoolean)},
			mutation{"nested array", []any{[]any{}}, hasType},
			mutation{"object", requests.Values{"key": requests.Values{}}, hasType && !schema.Type.Is(openapi3.TypeObject)},
			mutation{"NUL character in a key", requests.Values{"a\x00": "b"}, true},
			mutation{"large exponent", json.Number("1e999999"), true})
	} else {
		mutations = append(mutations, mutation{"invalid UTF-8", "a\xffb", false})
	}
	return append(mutations, listLimitMutations(input)...)
}

func listLimitMutations(input input) (mutations []mutation) {
	schema := input.schema
	if schema.MaxLength != nil {
		mutations = append(mutations,
			mutation{"maxLength of 4-byte characters", strings.Repeat("𝄞", int(*schema.MaxLength)), false},
			mutation{"above maxLength", strings.Repeat("x", int(*schema.MaxLength)+1), true})
	} else if schema.Type.Is(openapi3.TypeString) {
		mutations = append(mutations, mutation{"long text", strings.Repeat("x", 100_000), false})
	}
	if schema.Max != nil {
		mutations = append(mutations, mutation{"maximum", int64(*schema.Max), false}, mutation{"above maximum", int64(*schema.Max) + 1, true})
	}
	if schema.Min != nil {
		mutations = append(mutations, mutation{"minimum", int64(*schema.Min), false}, mutation{"below minimum", int64(*schema.Min) - 1, true})
	}
	if schema.MaxItems != nil {
		mutations = append(mutations, mutation{"above maxItems", slices.Repeat([]any{"x"}, int(*schema.MaxItems)+1), true})
	}
	if suffix, isDate := map[string]string{"date": "", "date-time": "T23:59:59-23:59"}[schema.Format]; isDate {
		for _, date := range []string{"0000-01-01", "0001-01-01", "9999-12-31"} {
			mutations = append(mutations, mutation{"date " + date, date + suffix, false})
		}
		mutations = append(mutations, mutation{"impossible date", "2027-02-30" + suffix, true})
	}
	if input.segments[0] == "cursor" {
		for _, key := range []string{`"a\u0000"`, "99999999999", `"0000-00-00"`, "null"} {
			mutations = append(mutations, mutation{"cursor with key " + key, base64.RawURLEncoding.EncodeToString([]byte(`{"key":` + key + `}`)), false})
		}
	}
	return mutations
}

func TestEveryOperation_SurvivesInvalidInput(t *testing.T) {
	t.Parallel()
	client := generatePlant(t, apitest.NewServer(t), 1, "Own")

	runForEachOperation(t, func(t *testing.T, operationID string) {
		request := prepareRequest(t, client, operationID)
		for _, input := range listInputs(operationID) {
			for _, mutation := range listMutations(input, input.location == inBody && request.File == nil) {
				response := sendRequest(t, client, operationID, input.replaceValue(t, request, mutation.value))

				assert.Less(t, response.Status, http.StatusInternalServerError, "%s: %s", input, mutation.name)
				if mutation.mustBeRefused {
					assert.GreaterOrEqual(t, response.Status, http.StatusBadRequest, "%s: %s", input, mutation.name)
				}
				if response.Status < http.StatusMultipleChoices && requests.Routes[operationID].Method != http.MethodGet {
					request = prepareRequest(t, client, operationID)
				}
			}
		}
	})
}
