package httpapi

import (
	"errors"

	"github.com/labstack/echo/v5"
)

// plainHandler serves an operation without the strict wrapper, which consumes a multipart body
// before Echo can parse it.
type plainHandler func(s *server, c *echo.Context) error

// plainHandlers is keyed by operation ID. Each handler file adds its entries in init.
var plainHandlers = map[string]plainHandler{}

// errPlainOperation is the result of the strict method of an operation in plainHandlers. The
// generated interface requires that method, and no request reaches it.
var errPlainOperation = errors.New("operation has no entry in plainHandlers")

// selectHandler is the last middleware. It replaces the strict handler with the operation's plain one.
func (s *server) selectHandler(operation operation) echo.MiddlewareFunc {
	return func(strictHandler echo.HandlerFunc) echo.HandlerFunc {
		handler, isPlain := plainHandlers[operation.id]
		if !isPlain {
			return strictHandler
		}
		return func(c *echo.Context) error { return handler(s, c) }
	}
}
