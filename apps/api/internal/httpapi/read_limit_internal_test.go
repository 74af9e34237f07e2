package httpapi

import (
	"errors"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/labstack/echo/v5"
	"github.com/stretchr/testify/assert"
	"golang.org/x/sync/semaphore"
)

func serveWithOneSlot(method string, handler func(c *echo.Context, isSlotFree func() bool) error) (isSlotFreeAfterwards bool) {
	slots := semaphore.NewWeighted(1)
	isSlotFree := func() bool {
		isAcquired := slots.TryAcquire(1)
		if isAcquired {
			slots.Release(1)
		}
		return isAcquired
	}
	c := echo.New().NewContext(httptest.NewRequest(method, "/", nil), httptest.NewRecorder())
	_ = limitConcurrency(slots, isRead)(func(c *echo.Context) error { return handler(c, isSlotFree) })(c)
	return isSlotFree()
}

func TestLimitConcurrency_HoldsSlotUntilResponseStarts(t *testing.T) {
	serveWithOneSlot(http.MethodGet, func(c *echo.Context, isSlotFree func() bool) error {
		assert.False(t, isSlotFree())
		c.Response().WriteHeader(http.StatusOK)
		assert.True(t, isSlotFree())
		return nil
	})
}

func TestLimitConcurrency_ReleasesSlotAfterError(t *testing.T) {
	assert.True(t, serveWithOneSlot(http.MethodGet, func(*echo.Context, func() bool) error { return errors.New("query failed") }))
}

func TestLimitConcurrency_GivesWriteNoSlot(t *testing.T) {
	serveWithOneSlot(http.MethodPost, func(_ *echo.Context, isSlotFree func() bool) error {
		assert.True(t, isSlotFree())
		return nil
	})
}

func TestIsTemplateDownload_SelectsLargePagesOfOutputs(t *testing.T) {
	for target, expected := range map[string]bool{"/outputs?limit=500": true, "/outputs?limit=30": false, "/boards?limit=500": false} {
		assert.Equal(t, expected, isTemplateDownload(httptest.NewRequest(http.MethodGet, target, nil)), target)
	}
}
