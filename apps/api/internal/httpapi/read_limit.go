package httpapi

import (
	"net/http"
	"sync"

	"github.com/labstack/echo/v5"
)

// maxConcurrentReads leaves a part of the database pool to writes.
const maxConcurrentReads = 8

// limitConcurrentReads queues GET requests in order of arrival. When every phone refetches at once,
// a request that waits here holds far less memory than one that waits for a database connection.
func (s *server) limitConcurrentReads(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		if c.Request().Method != http.MethodGet {
			return next(c)
		}
		response, err := echo.UnwrapResponse(c.Response())
		if err != nil {
			return err
		}
		if err := s.readSlots.Acquire(c.Request().Context(), 1); err != nil {
			return err
		}
		release := sync.OnceFunc(func() { s.readSlots.Release(1) })
		defer release()
		// A slow client must not hold a slot while it receives the body.
		response.Before(release)
		return next(c)
	}
}
