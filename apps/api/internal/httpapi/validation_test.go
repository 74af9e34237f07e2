package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"rondel/internal/apitest"
	"rondel/internal/apperror"
	"rondel/internal/model"
)

func TestValidation_NamesTheInvalidField(t *testing.T) {
	plant := apitest.NewPlant(t)
	cases := map[string]struct {
		body     apitest.JSON
		expected apperror.Fields
	}{
		"missing":    {apitest.JSON{}, apperror.Fields{"name": "This is required."}},
		"blank":      {apitest.JSON{"name": "  "}, apperror.Fields{"name": "This is required."}},
		"too long":   {apitest.JSON{"name": strings.Repeat("x", 201)}, apperror.Fields{"name": "Use at most 200 characters."}},
		"wrong type": {apitest.JSON{"name": 7}, apperror.Fields{"name": "This value is not valid."}},
		"bad UUID":   {apitest.JSON{"name": "Paint", "id": "7"}, apperror.Fields{"id": "This value is not valid."}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, plant.Admin.Post("/departments", testCase.body).DecodeRefusal().Fields)
			assert.Equal(t, 2, plant.CountRows(&model.Department{}))
		})
	}
}

func TestValidation_RejectsUnstorableBody(t *testing.T) {
	plant := apitest.NewPlant(t)
	cases := map[string]string{
		"NUL character":  `{"name": "a\u0000b"}`,
		"huge exponent":  `{"name": "a", "size": 1e999999999}`,
		"malformed JSON": `{"name": `,
	}
	for name, body := range cases {
		t.Run(name, func(t *testing.T) {
			response := plant.Admin.Send(http.MethodPost, "/departments", "application/json", strings.NewReader(body))
			assert.Equal(t, apperror.ValidationFailed, response.DecodeRefusal().Code)
		})
	}
}

func TestValidation_RejectsInvalidQuery(t *testing.T) {
	plant := apitest.NewPlant(t)
	for _, query := range []string{"query=a%00b", "query=%FF", "limit=0", "limit=ten", "cursor=!", "updatedSince=today"} {
		t.Run(query, func(t *testing.T) {
			assert.Equal(t, apperror.ValidationFailed, plant.Admin.Get("/departments?"+query).DecodeRefusal().Code)
		})
	}
}

func TestBodyLimit_NamesTheLimit(t *testing.T) {
	plant := apitest.NewPlant(t)

	response := plant.Admin.Post("/departments", apitest.JSON{"name": strings.Repeat("x", 1<<20)})

	assert.Equal(t, http.StatusRequestEntityTooLarge, response.Status)
	assert.Contains(t, response.DecodeRefusal().Message, "1 MB")
}
