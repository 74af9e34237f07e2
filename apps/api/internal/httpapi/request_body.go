package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"unicode/utf8"

	"github.com/labstack/echo/v5"

	"rondel/internal/apperror"
)

const (
	maxJSONBodyBytes = 1 << 20
	// maxMultipartBodyBytes leaves room for the multipart overhead around a 20 MB file.
	maxMultipartBodyBytes = 21 << 20
)

// boundedNumber excludes literals such as 1e999999999, whose exact decimal takes seconds to build.
var boundedNumber = regexp.MustCompile(`^-?\d{1,30}(\.\d{1,30})?([eE][+-]?\d{1,2})?$`)

var (
	errMalformedJSON = apperror.New(apperror.ValidationFailed, "The request is not valid JSON.")
	errInvalidText   = apperror.New(apperror.ValidationFailed, "The text contains a character that cannot be stored.")
	errNumberTooLong = apperror.New(apperror.ValidationFailed, "A number has more than 30 digits before or after its decimal point.")
)

func limitBody(operation operation) echo.MiddlewareFunc {
	limit := int64(maxJSONBodyBytes)
	if operation.isMultipart() {
		limit = maxMultipartBodyBytes
	}
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			request := c.Request()
			if request.ContentLength > limit {
				return &http.MaxBytesError{Limit: limit}
			}
			request.Body = http.MaxBytesReader(c.Response(), request.Body, limit)
			return next(c)
		}
	}
}

// checkText refuses query or form text that PostgreSQL cannot store.
func checkText(fields url.Values) error {
	for name, values := range fields {
		for _, value := range values {
			if !utf8.ValidString(value) || strings.ContainsRune(value, 0) {
				return apperror.NewInvalidField(name, errInvalidText.Message)
			}
		}
	}
	return nil
}

// checkJSONBody refuses NUL characters and oversized numbers, both of which pass schema validation.
// It leaves the body readable.
func checkJSONBody(request *http.Request) error {
	body, err := io.ReadAll(request.Body)
	if err != nil {
		return err
	}
	request.Body = io.NopCloser(bytes.NewReader(body))

	decoder := json.NewDecoder(bytes.NewReader(body))
	decoder.UseNumber()
	for {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return errMalformedJSON
		}
		if text, ok := token.(string); ok && strings.ContainsRune(text, 0) {
			return errInvalidText
		}
		if number, ok := token.(json.Number); ok && !boundedNumber.MatchString(number.String()) {
			return errNumberTooLong
		}
	}
}
