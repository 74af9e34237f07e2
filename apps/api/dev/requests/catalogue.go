package requests

import (
	"crypto/rand"
	"maps"
	"strings"

	"rondel/internal/model"
)

// Entry builds the valid request of one operation.
type Entry struct {
	// Role sends the request.
	Role model.Role
	// Build creates a fresh target for a write, so that it can be called any number of times.
	Build func(f *fixture) Request
}

// Catalogue has one entry per operation ID.
var Catalogue = map[string]Entry{}

// Entries prepare their targets through other entries, which a variable initialiser cannot refer to.
func init() {
	for _, entries := range []map[string]Entry{accountEntries, projectEntries, qualityEntries, improvementEntries, inventoryEntries} {
		maps.Copy(Catalogue, entries)
	}
}

const (
	member  = model.RoleMember
	lead    = model.RoleLead
	head    = model.RoleHead
	manager = model.RoleManager
	admin   = model.RoleAdmin
)

// fixture prepares the targets of one request. After its first error, calls return nil.
type fixture struct {
	*Client
	err error
}

// run sends the operation's own entry and returns the response.
func (f *fixture) run(operationID string) Values {
	return f.call(operationID, Catalogue[operationID].Role, Catalogue[operationID].Build(f))
}

func (f *fixture) call(operationID string, role model.Role, request Request) (response Values) {
	if f.err == nil {
		request.AccessToken, f.err = f.SignToken(f.Plant.GetUserIndex(role))
	}
	if f.err == nil {
		response, f.err = f.Call(operationID, request)
	}
	return response
}

func (f *fixture) getFirstID(table string) string { return f.Plant.GetID(table, 0).String() }

func (f *fixture) getUserID(role model.Role) string {
	return f.Plant.GetID("users", f.Plant.GetUserIndex(role)).String()
}

func (f *fixture) formatDate(dayOffset int) string {
	return f.Plant.Now.AddDate(0, 0, dayOffset).Format("2006-01-02")
}

func (f *fixture) generateName() string { return f.Plant.Name + "-" + rand.Text()[:10] }

func (f *fixture) generateEmail() string { return strings.ToLower(f.generateName()) + "@example.com" }

func (f *fixture) selectFirst(table string) Values { return Values{"id": f.getFirstID(table)} }

func selectResource(resource Values) Values { return Values{"id": resource["id"]} }

// getFirstElement returns the first object of a JSON array, or nil.
func getFirstElement(array any) Values {
	elements, _ := array.([]any)
	if len(elements) == 0 {
		return nil
	}
	element, _ := elements[0].(Values)
	return element
}

// buildBareEntry is the entry of an operation that needs no input.
func buildBareEntry(role model.Role) Entry {
	return Entry{role, func(*fixture) Request { return Request{} }}
}

// buildRowEntry is the entry of an operation whose only input is the ID of the table's row 0.
func buildRowEntry(role model.Role, table string) Entry {
	return Entry{role, func(f *fixture) Request { return Request{Path: f.selectFirst(table)} }}
}

// buildTargetEntry is the entry of an operation on a resource that createOperationID has just created.
// body may be nil.
func buildTargetEntry(role model.Role, createOperationID string, body Values) Entry {
	return Entry{role, func(f *fixture) Request {
		return Request{Path: selectResource(f.run(createOperationID)), Body: maps.Clone(body)}
	}}
}

// buildVersionedEntry is buildTargetEntry with the resource's version added to body.
func buildVersionedEntry(role model.Role, createOperationID string, body Values) Entry {
	return Entry{role, func(f *fixture) Request { return buildVersionedRequest(f.run(createOperationID), body) }}
}

func buildVersionedRequest(resource, body Values) Request {
	request := Request{Path: selectResource(resource), Body: Values{"version": resource["version"]}}
	maps.Copy(request.Body, body)
	return request
}
