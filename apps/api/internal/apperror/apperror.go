// Package apperror defines the errors whose messages are safe to show to a user.
package apperror

import (
	"errors"
	"fmt"
)

// Code identifies a kind of refusal. The httpapi package maps each code to an HTTP status.
type Code string

// The error codes of the API.
const (
	ValidationFailed   Code = "validation_failed"
	Unauthenticated    Code = "unauthenticated"
	InvalidCredentials Code = "invalid_credentials"
	Forbidden          Code = "forbidden"
	AccountDeactivated Code = "account_deactivated"
	NotFound           Code = "not_found"
	InsufficientStock  Code = "insufficient_stock"
	ActualExists       Code = "actual_exists"
	InvalidTransition  Code = "invalid_transition"
	VersionConflict    Code = "version_conflict"
	BomCycle           Code = "bom_cycle"
	DuplicateKey       Code = "duplicate_key"
	ResourceInUse      Code = "resource_in_use"
	PayloadTooLarge    Code = "payload_too_large"
	RateLimited        Code = "rate_limited"
	InternalError      Code = "internal_error"
	Unavailable        Code = "unavailable"
)

// Fields maps the dotted path of each invalid field to its message.
type Fields map[string]string

// Error is a refusal.
type Error struct {
	Code    Code
	Message string
	Fields  Fields
}

func (e *Error) Error() string { return fmt.Sprintf("%s: %s", e.Code, e.Message) }

// The refusals that every feature shares.
var (
	ErrUnauthenticated    = New(Unauthenticated, "Your session has ended. Sign in again.")
	ErrAccountDeactivated = New(AccountDeactivated, "Your account has been deactivated. Ask your administrator.")
	ErrForbidden          = New(Forbidden, "You are not allowed to do this.")
	ErrNotFound           = New(NotFound, "This item was deleted, or you are not allowed to see it.")
	ErrInvalidTransition  = New(InvalidTransition, "This step is not possible from the current state.")
	ErrVersionConflict    = New(VersionConflict, "Someone else changed this in the meantime. Check it and try again.")
)

// New returns a refusal without field messages.
func New(code Code, message string) *Error {
	return &Error{Code: code, Message: message}
}

// Newf is New with a format string.
func Newf(code Code, format string, args ...any) *Error {
	return New(code, fmt.Sprintf(format, args...))
}

// NewForField returns a refusal whose message belongs beside one field.
func NewForField(code Code, field, message string) *Error {
	return &Error{Code: code, Message: message, Fields: Fields{field: message}}
}

// NewInvalidField returns a validation failure of one field.
func NewInvalidField(field, message string) *Error {
	return NewForField(ValidationFailed, field, message)
}

// Err returns a validation failure of the fields, or nil when there are none.
func (fields Fields) Err() error {
	if len(fields) == 0 {
		return nil
	}
	return &Error{Code: ValidationFailed, Message: "Some values are not valid. Correct them and try again.", Fields: fields}
}

// HasCode reports whether err wraps a refusal with the code.
func HasCode(err error, code Code) bool {
	refusal, ok := errors.AsType[*Error](err)
	return ok && refusal.Code == code
}
