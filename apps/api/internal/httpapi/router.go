package httpapi

import (
	"log/slog"
	"net"
	"net/http"
	"net/netip"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"rondel/internal/account"
	"rondel/internal/core"
	"rondel/internal/openapi"
)

// multipartMemoryBytes is how much of an upload is held in memory before it spills to disk.
const multipartMemoryBytes = 256 << 10

// NewHandler returns the whole API. X-Forwarded-For is read only from trustedProxies.
func NewHandler(dependencies core.Dependencies, tokens account.Tokens, trustedProxies []netip.Prefix) (http.Handler, error) {
	contract, err := loadContract()
	if err != nil {
		return nil, err
	}
	server := newServer(dependencies, tokens, contract)

	router := echo.NewWithConfig(echo.Config{
		Logger:             slog.Default(),
		HTTPErrorHandler:   writeError,
		IPExtractor:        newIPExtractor(trustedProxies),
		FormParseMaxMemory: multipartMemoryBytes,
	})
	router.Use(logRequest, middleware.Recover())
	router.GET("/events", server.serveEvents)

	middlewares := map[string][]echo.MiddlewareFunc{}
	for _, operation := range contract {
		middlewares[operation.id] = server.buildMiddlewares(operation)
	}
	handlers := openapi.NewStrictHandler(server, nil)
	openapi.RegisterHandlersWithOptions(router, handlers, openapi.RegisterHandlersOptions{OperationMiddlewares: middlewares})
	return router, nil
}

// buildMiddlewares returns the steps that precede an operation's handler, in order.
func (s *server) buildMiddlewares(operation operation) []echo.MiddlewareFunc {
	if operation.isPublic() {
		return []echo.MiddlewareFunc{limitBody(operation), storeClientIP, validateRequest(operation)}
	}
	return []echo.MiddlewareFunc{
		limitBody(operation),
		limitConcurrency(s.templateDownloadSlots, isTemplateDownload),
		limitConcurrency(s.readSlots, isRead),
		storeClientIP,
		s.authenticate(),
		requireRole(operation),
		validateRequest(operation),
		s.publishChangedTags(operation),
		s.selectHandler(operation),
	}
}

func newIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	// Echo trusts every private address by default, and a plant's phones have private addresses.
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		network := net.IPNet{IP: prefix.Addr().AsSlice(), Mask: net.CIDRMask(prefix.Bits(), prefix.Addr().BitLen())}
		options = append(options, echo.TrustIPRange(&network))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}
