package httpapi

import (
	"fmt"
	"slices"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/routers"

	"rondel/internal/model"
	"rondel/internal/openapi"
)

// The values of x-roles that are not a role.
const (
	publicAccess        = "public"
	authenticatedAccess = "authenticated"
	everyRoleAccess     = "everyRole"
)

// operation is one entry of openapi.yaml.
type operation struct {
	id    string
	route *routers.Route
	// roles holds x-roles. An operation without it is denied to everyone.
	roles []any
}

// contract is the table of operations and their roles, sorted by ID.
type contract []operation

var loadContract = sync.OnceValues(func() (contract, error) {
	document, err := openapi.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load embedded contract: %w", err)
	}
	var operations contract
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			roles, _ := definition.Extensions["x-roles"].([]any)
			route := &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: definition}
			operations = append(operations, operation{id: definition.OperationID, route: route, roles: roles})
		}
	}
	slices.SortFunc(operations, func(a, b operation) int { return strings.Compare(a.id, b.id) })
	return operations, nil
})

// listAllowedOperationIDs returns the non-public operations that the role may call.
func (c contract) listAllowedOperationIDs(role model.Role) []string {
	ids := []string{}
	for _, operation := range c {
		if operation.allows(role) {
			ids = append(ids, operation.id)
		}
	}
	return ids
}

// allows takes the empty role for an account outside the organisation.
func (o operation) allows(role model.Role) bool {
	if o.grantsAccess(authenticatedAccess) {
		return true
	}
	return role != "" && (o.grantsAccess(everyRoleAccess) || o.grantsAccess(string(role)))
}

func (o operation) isPublic() bool {
	return o.grantsAccess(publicAccess)
}

func (o operation) isMultipart() bool {
	body := o.route.Operation.RequestBody
	return body != nil && body.Value.Content["multipart/form-data"] != nil
}

func (o operation) grantsAccess(access string) bool {
	return slices.Contains(o.roles, any(access))
}
