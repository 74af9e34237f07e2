package httpapi

import (
	"database/sql/driver"
	"errors"
	"io"
	"io/fs"
	"log/slog"
	"net"
	"net/http"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/labstack/echo/v5"

	"rondel/internal/apperror"
	"rondel/internal/openapi"
)

var statusByCode = map[apperror.Code]int{
	apperror.ValidationFailed:   http.StatusBadRequest,
	apperror.Unauthenticated:    http.StatusUnauthorized,
	apperror.InvalidCredentials: http.StatusUnauthorized,
	apperror.Forbidden:          http.StatusForbidden,
	apperror.AccountDeactivated: http.StatusForbidden,
	apperror.NotFound:           http.StatusNotFound,
	apperror.InsufficientStock:  http.StatusConflict,
	apperror.ActualExists:       http.StatusConflict,
	apperror.InvalidTransition:  http.StatusConflict,
	apperror.VersionConflict:    http.StatusConflict,
	apperror.BomCycle:           http.StatusConflict,
	apperror.DuplicateKey:       http.StatusConflict,
	apperror.ResourceInUse:      http.StatusConflict,
	apperror.PayloadTooLarge:    http.StatusRequestEntityTooLarge,
	apperror.RateLimited:        http.StatusTooManyRequests,
	apperror.InternalError:      http.StatusInternalServerError,
	apperror.Unavailable:        http.StatusServiceUnavailable,
}

var (
	errInternal           = apperror.New(apperror.InternalError, "Something went wrong on the server. Try again.")
	errUnavailable        = apperror.New(apperror.Unavailable, "The server cannot reach its database. Try again in a moment.")
	errStorageUnavailable = apperror.New(apperror.Unavailable, "The server cannot use its file storage. Try again later, or tell your administrator.")
	errMalformedRequest   = apperror.New(apperror.ValidationFailed, "The request contains a value that is not valid.")
)

// writeError is the only function that turns an error into a response.
func writeError(c *echo.Context, err error) {
	if response, _ := echo.UnwrapResponse(c.Response()); response != nil && response.Committed {
		return
	}
	refusal := toRefusal(err)
	status := statusByCode[refusal.Code]
	if status >= http.StatusInternalServerError && c.Request().Context().Err() == nil {
		slog.Error("request failed", "method", c.Request().Method, "route", c.Path(), "error", err)
	}
	body := openapi.Error{Code: openapi.ErrorCode(refusal.Code), Message: refusal.Message}
	if len(refusal.Fields) > 0 {
		body.Fields = new(map[string]string(refusal.Fields))
	}
	if err := c.JSON(status, body); err != nil {
		slog.Debug("error response not delivered", "error", err)
	}
}

func toRefusal(err error) *apperror.Error {
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		return refusal
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		if tooLarge.Limit == maxJSONBodyBytes {
			return apperror.New(apperror.PayloadTooLarge, "The request is larger than the limit of 1 MB.")
		}
		return apperror.New(apperror.PayloadTooLarge, "The file is larger than the limit of 20 MB.")
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return convertPostgresError(postgresError)
	}
	switch echo.StatusCode(err) {
	case http.StatusNotFound, http.StatusMethodNotAllowed:
		return apperror.ErrNotFound
	case http.StatusBadRequest, http.StatusUnsupportedMediaType:
		return errMalformedRequest
	}
	if _, isFileError := errors.AsType[*fs.PathError](err); isFileError {
		return errStorageUnavailable
	}
	if isConnectionError(err) {
		return errUnavailable
	}
	return errInternal
}

func convertPostgresError(err *pgconn.PgError) *apperror.Error {
	switch {
	case pgerrcode.IsDataException(err.Code):
		return errMalformedRequest
	case err.Code == pgerrcode.ForeignKeyViolation:
		// The referenced row was deleted between its check and the write.
		return apperror.ErrNotFound
	case pgerrcode.IsConnectionException(err.Code), pgerrcode.IsOperatorIntervention(err.Code), pgerrcode.IsInsufficientResources(err.Code):
		return errUnavailable
	default:
		return errInternal
	}
}

func isConnectionError(err error) bool {
	_, isNetworkError := errors.AsType[*net.OpError](err)
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	return isNetworkError || isConnectError || pgconn.SafeToRetry(err) ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF)
}
