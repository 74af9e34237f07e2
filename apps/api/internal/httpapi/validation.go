package httpapi

import (
	"cmp"
	"errors"
	"fmt"
	"strings"

	"cloud.google.com/go/civil"
	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"
	"github.com/labstack/echo/v5"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"golang.org/x/text/number"

	"rondel/internal/apperror"
)

func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	openapi3.DefineStringFormatValidator("email", openapi3.NewRegexpFormatValidator(`^\s*[^@\s<>,;"]+@[^@\s<>,;"]+\s*$`))
	openapi3.DefineStringFormatValidator("date", openapi3.NewCallbackValidator(validateDate))
}

func validateDate(text string) error {
	date, err := civil.ParseDate(text)
	if err == nil && date.Year < 1 {
		return fmt.Errorf("year of %s is 0, expected 1 or later", text)
	}
	return err
}

// validateRequest checks the request against the contract. A multipart body is left to its handler,
// because the validator would hold the whole upload in memory.
func validateRequest(operation operation) echo.MiddlewareFunc {
	hasJSONBody := operation.route.Operation.RequestBody != nil && !operation.isMultipart()
	options := &openapi3filter.Options{
		AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
		ExcludeRequestBody:  !hasJSONBody,
		MultiError:          true,
		SkipSettingDefaults: true,
	}
	// The security check would read the body too, and authenticate has already run.
	route, definition := *operation.route, *operation.route.Operation
	definition.Security = openapi3.NewSecurityRequirements()
	route.Operation = &definition

	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			request := c.Request()
			if err := checkText(request.URL.Query()); err != nil {
				return err
			}
			if hasJSONBody {
				if err := checkJSONBody(request); err != nil {
					return err
				}
			}
			pathParams := map[string]string{}
			for _, pathValue := range c.PathValues() {
				pathParams[pathValue.Name] = pathValue.Value
			}
			input := &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: &route, Options: options}
			if err := openapi3filter.ValidateRequest(request.Context(), input); err != nil {
				fields := apperror.Fields{}
				collectFieldMessages(fields, "", err)
				return fields.Err()
			}
			return next(c)
		}
	}
}

// collectFieldMessages writes its own messages, because the validator's repeat submitted values.
func collectFieldMessages(fields apperror.Fields, parameterName string, err error) {
	switch typed := err.(type) { //nolint:errorlint // Each level of the error tree is visited in turn.
	case openapi3.MultiError:
		for _, child := range typed {
			collectFieldMessages(fields, parameterName, child)
		}
	case *openapi3filter.RequestError:
		if typed.Parameter != nil {
			parameterName = typed.Parameter.Name
		}
		collectFieldMessages(fields, parameterName, typed.Err)
	case *openapi3.SchemaError:
		path := cmp.Or(parameterName, strings.Join(typed.JSONPointer(), "."), "body")
		if _, isReported := fields[path]; !isReported {
			fields[path] = describeSchemaError(typed)
		}
	default:
		if errors.Is(err, openapi3filter.ErrInvalidRequired) {
			fields[cmp.Or(parameterName, "body")] = requiredMessage
		} else {
			fields[cmp.Or(parameterName, "body")] = invalidMessage
		}
	}
}

const (
	requiredMessage = "This is required."
	invalidMessage  = "This value is not valid."
)

func describeSchemaError(err *openapi3.SchemaError) string {
	printer, schema := message.NewPrinter(language.English), err.Schema
	if text, ok := err.Value.(string); ok && strings.TrimSpace(text) == "" {
		return requiredMessage
	}
	switch err.SchemaField {
	case "required":
		return requiredMessage
	case "minLength":
		return printer.Sprintf("Use at least %d characters.", schema.MinLength)
	case "maxLength":
		return printer.Sprintf("Use at most %d characters.", *schema.MaxLength)
	case "minimum":
		return printer.Sprintf("Enter %v or more.", number.Decimal(*schema.Min))
	case "exclusiveMinimum":
		return printer.Sprintf("Enter more than %v.", number.Decimal(*schema.Min))
	case "maximum":
		return printer.Sprintf("Enter %v or less.", number.Decimal(*schema.Max))
	case "minItems":
		return printer.Sprintf("Add at least %d.", schema.MinItems)
	case "maxItems":
		return printer.Sprintf("The limit is %d.", *schema.MaxItems)
	case "maxProperties":
		return printer.Sprintf("The limit is %d.", *schema.MaxProps)
	case "enum":
		return "Choose one of the offered values."
	}
	if schema.Type.Is(openapi3.TypeInteger) {
		return "Enter a whole number."
	}
	if schema.Format == "email" {
		return "Enter an e-mail address, such as name@example.com."
	}
	return invalidMessage
}
