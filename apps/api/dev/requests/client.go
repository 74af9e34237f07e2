// Package requests holds one valid request per OpenAPI operation, for a generated plant. The
// benchmark times them, and the contract test mutates them.
package requests

import (
	"bytes"
	"cmp"
	"encoding/json"
	"fmt"
	"mime/multipart"
	"net/http"
	"net/url"
	"strings"

	"github.com/getkin/kin-openapi/routers"

	"rondel/dev/plantgen"
	"rondel/internal/account"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

// Values holds parameters or a JSON object.
type Values = map[string]any

// Request is the input of one operation. An empty query value is omitted. With a File, Body is sent
// as a multipart form.
type Request struct {
	Path, Query, Body Values
	File              *File
	// AccessToken replaces the token of the entry's role.
	AccessToken string
}

// File is an upload.
type File struct {
	Name, Content string
}

// Response is the answer to a request.
type Response struct {
	Status int
	Body   []byte
}

// Transport sends one encoded request.
type Transport func(method, target, contentType, accessToken string, body []byte) (Response, error)

// Client sends requests to the server of one plant. It is safe for concurrent use.
type Client struct {
	Plant     plantgen.Plant
	Tokens    account.Tokens
	Transport Transport
}

// Routes maps each operation ID to its definition in openapi.yaml.
var Routes = loadRoutes()

func loadRoutes() map[string]routers.Route {
	document, err := openapi.GetSpec()
	if err != nil {
		panic(fmt.Sprintf("load embedded contract: %v", err))
	}
	routes := map[string]routers.Route{}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes[operation.OperationID] = routers.Route{Path: path, PathItem: pathItem, Method: method, Operation: operation}
		}
	}
	return routes
}

// SignToken returns an access token of the generated user that has userIndex.
func (c *Client) SignToken(userIndex int) (string, error) {
	return c.Tokens.SignAccessToken(c.Plant.GetID("sessions", userIndex))
}

// Prepare creates the targets of the operation's entry and returns its request. An empty role is
// that of the entry.
func (c *Client) Prepare(operationID string, role model.Role) (Request, error) {
	entry := Catalogue[operationID]
	f := &fixture{Client: c}
	request := entry.Build(f)
	if f.err != nil || request.AccessToken != "" {
		return request, f.err
	}
	var err error
	request.AccessToken, err = c.SignToken(c.Plant.GetUserIndex(cmp.Or(role, entry.Role)))
	return request, err
}

// Send returns the response, whatever its status.
func (c *Client) Send(operationID string, request Request) (Response, error) {
	route := Routes[operationID]
	contentType, body, err := encodeBody(request)
	if err != nil {
		return Response{}, fmt.Errorf("encode body of %s: %w", operationID, err)
	}
	return c.Transport(route.Method, encodeTarget(route.Path, request), contentType, request.AccessToken, body)
}

// SendValid is Send, with an error for a status of 300 or above.
func (c *Client) SendValid(operationID string, request Request) (Response, error) {
	response, err := c.Send(operationID, request)
	if err == nil && response.Status >= http.StatusMultipleChoices {
		err = fmt.Errorf("%s returned status %d: %s", operationID, response.Status, response.Body)
	}
	return response, err
}

// Call is SendValid, and decodes the JSON object of the response.
func (c *Client) Call(operationID string, request Request) (body Values, err error) {
	response, err := c.SendValid(operationID, request)
	if err == nil && len(response.Body) > 0 {
		err = json.Unmarshal(response.Body, &body)
	}
	return body, err
}

func encodeTarget(path string, request Request) string {
	for name, value := range request.Path {
		path = strings.Replace(path, "{"+name+"}", url.PathEscape(fmt.Sprint(value)), 1)
	}
	query := url.Values{}
	for name, value := range request.Query {
		if text := fmt.Sprint(value); text != "" {
			query.Set(name, text)
		}
	}
	return strings.TrimSuffix(path+"?"+query.Encode(), "?")
}

func encodeBody(request Request) (contentType string, body []byte, err error) {
	if request.File == nil {
		if request.Body == nil {
			return "", nil, nil
		}
		body, err = json.Marshal(request.Body)
		return "application/json", body, err
	}
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	for name, value := range request.Body {
		if err := form.WriteField(name, fmt.Sprint(value)); err != nil {
			return "", nil, err
		}
	}
	part, err := form.CreateFormFile("file", request.File.Name)
	if err != nil {
		return "", nil, err
	}
	if _, err := part.Write([]byte(request.File.Content)); err != nil {
		return "", nil, err
	}
	err = form.Close()
	return form.FormDataContentType(), buffer.Bytes(), err
}
