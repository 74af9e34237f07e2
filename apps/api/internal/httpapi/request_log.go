package httpapi

import (
	"log/slog"
	"time"

	"github.com/labstack/echo/v5"
)

// logRequest logs the route pattern and never the URL, whose query may hold a user's search text.
func logRequest(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		startedAt := time.Now()
		if err := next(c); err != nil {
			writeError(c, err)
		}
		_, status := echo.ResolveResponseStatus(c.Response(), nil)
		slog.LogAttrs(c.Request().Context(), slog.LevelInfo, "request",
			slog.String("method", c.Request().Method),
			slog.String("route", c.Path()),
			slog.Int("status", status),
			slog.Duration("duration", time.Since(startedAt)),
		)
		return nil
	}
}
