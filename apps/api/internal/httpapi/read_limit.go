package httpapi

import (
	"net/http"
	"strconv"
	"sync"

	"github.com/labstack/echo/v5"
	"golang.org/x/sync/semaphore"
)

const (
	// maxConcurrentReads leaves a part of the database pool to writes.
	maxConcurrentReads = 8
	// maxConcurrentTemplateDownloads leaves read slots to screens while every phone downloads the templates.
	maxConcurrentTemplateDownloads = 2
	maxScreenPageSize              = 100
)

func isRead(request *http.Request) bool {
	return request.Method == http.MethodGet
}

func isTemplateDownload(request *http.Request) bool {
	if request.URL.Path != "/outputs" {
		return false
	}
	pageSize, _ := strconv.Atoi(request.URL.Query().Get("limit"))
	return pageSize > maxScreenPageSize
}

// limitConcurrency queues the selected requests in order of arrival. When every phone refetches at
// once, a request that waits here holds far less memory than one that waits for a database connection.
func limitConcurrency(slots *semaphore.Weighted, isSelected func(*http.Request) bool) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			if !isSelected(c.Request()) {
				return next(c)
			}
			response, err := echo.UnwrapResponse(c.Response())
			if err != nil {
				return err
			}
			if err := slots.Acquire(c.Request().Context(), 1); err != nil {
				return err
			}
			release := sync.OnceFunc(func() { slots.Release(1) })
			defer release()
			// A slow client must not hold a slot while it receives the body.
			response.Before(release)
			return next(c)
		}
	}
}
