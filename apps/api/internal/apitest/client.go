package apitest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/apperror"
	"rondel/internal/model"
	"rondel/internal/openapi"
)

// JSON is a request body.
type JSON = map[string]any

// Client sends requests as one user. It is safe for concurrent use.
type Client struct {
	User model.User

	sessionID  uuid.UUID
	fixedToken string
	server     *Server
	t          testing.TB
}

// Response is the answer to a request.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// NewClient returns a client that sends exactly this bearer token.
func (s *Server) NewClient(token string) *Client {
	return &Client{fixedToken: token, server: s, t: s.t}
}

// GetAccessToken returns a token that is valid at the clock's current time.
func (c *Client) GetAccessToken() string {
	if c.sessionID == uuid.Nil {
		return c.fixedToken
	}
	token, err := c.server.Tokens.SignAccessToken(c.sessionID)
	assert.NoError(c.t, err)
	return token
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.SendJSON(http.MethodGet, path, nil) }

// Post sends body as JSON. A nil body sends none.
func (c *Client) Post(path string, body any) Response { return c.SendJSON(http.MethodPost, path, body) }

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.SendJSON(http.MethodDelete, path, nil) }

// SendJSON sends body as JSON. A nil body sends none.
func (c *Client) SendJSON(method, path string, body any) Response {
	if body == nil {
		return c.Send(method, path, "", nil)
	}
	encoded, err := json.Marshal(body)
	assert.NoError(c.t, err)
	return c.Send(method, path, "application/json", bytes.NewReader(encoded))
}

// Send sends any body, and fails the test if the response breaks the contract.
func (c *Client) Send(method, path, contentType string, body io.Reader) Response {
	request := httptest.NewRequestWithContext(c.t.Context(), method, path, body)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if token := c.GetAccessToken(); token != "" {
		request.Header.Set("Authorization", "Bearer "+token)
	}
	recorder := httptest.NewRecorder()
	c.server.Handler.ServeHTTP(recorder, request)
	response := Response{Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes(), t: c.t}
	assert.NoError(c.t, checkContract(request, response), "%s %s", method, path)
	return response
}

// Decode returns the body of a successful response, and fails the test for any other.
func Decode[Body any](response Response) Body {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, string(response.Body))
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// Refusal is the body of an error response.
type Refusal struct {
	Code    apperror.Code
	Message string
	Fields  apperror.Fields
}

// DecodeRefusal returns the body of an error response, and fails the test for any other.
func (r Response) DecodeRefusal() Refusal {
	r.t.Helper()
	require.GreaterOrEqual(r.t, r.Status, http.StatusBadRequest, string(r.Body))
	var refusal Refusal
	require.NoError(r.t, json.Unmarshal(r.Body, &refusal))
	return refusal
}

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := openapi.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

func checkContract(request *http.Request, response Response) error {
	router, err := loadRouter()
	if err != nil {
		return err
	}
	route, pathParams, err := router.FindRoute(request)
	if err != nil {
		return err
	}
	if response.Status < http.StatusBadRequest && route.Operation.Responses.Status(response.Status) == nil {
		return fmt.Errorf("status %d is not declared for %s", response.Status, route.Operation.OperationID)
	}
	isJSON := strings.HasPrefix(response.Header.Get("Content-Type"), "application/json") && response.Header.Get("Content-Disposition") == ""
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{ExcludeResponseBody: !isJSON},
	})
}
