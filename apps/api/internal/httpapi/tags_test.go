package httpapi_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
)

// dependsOnUsers reports whether schema contains a user's name or the caller's permissions.
func dependsOnUsers(schema *openapi3.SchemaRef) bool {
	if schema == nil {
		return false
	}
	for name, property := range schema.Value.Properties {
		if name == "allowedActions" || name == "displayName" || dependsOnUsers(property) {
			return true
		}
	}
	return dependsOnUsers(schema.Value.Items)
}

func sharesTag(first, second contractOperation) bool {
	return slices.ContainsFunc(first.Tags, func(tag string) bool { return slices.Contains(second.Tags, tag) })
}

func TestTags_OfUpdateUserInvalidateEveryReadWithNamesOrPermissions(t *testing.T) {
	operations := loadOperations(t)

	for operationID, operation := range operations {
		if operation.method != http.MethodGet {
			continue
		}
		if content := operation.Responses.Status(http.StatusOK).Value.Content.Get("application/json"); content != nil && dependsOnUsers(content.Schema) {
			assert.True(t, sharesTag(operation, operations["updateUser"]), operationID)
		}
	}
}

func TestTags_OfEveryAuditedWriteInvalidateTheHistory(t *testing.T) {
	operations := loadOperations(t)
	unauditedTags := []string{"Session", "Messages", "StockMoves", "MrpRuns"}

	for operationID, operation := range operations {
		if operation.method != http.MethodGet && !slices.Contains(unauditedTags, operation.Tags[0]) {
			assert.True(t, sharesTag(operation, operations["listAuditEntries"]), operationID)
		}
	}
}
