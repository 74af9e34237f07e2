package httpapi

import (
	"context"
	"errors"

	echojwt "github.com/labstack/echo-jwt/v5"
	"github.com/labstack/echo/v5"

	"rondel/internal/account"
	"rondel/internal/apperror"
	"rondel/internal/policy"
)

const claimsKey = "claims"

type (
	actorKey    struct{}
	clientIPKey struct{}
)

// getActor returns the caller of a non-public operation.
func getActor(ctx context.Context) policy.Actor {
	actor, _ := ctx.Value(actorKey{}).(policy.Actor)
	return actor
}

// getClientIP returns the address of the caller, as far as trusted proxies report it.
func getClientIP(ctx context.Context) string {
	clientIP, _ := ctx.Value(clientIPKey{}).(string)
	return clientIP
}

func storeClientIP(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		storeInRequest(c, clientIPKey{}, c.RealIP())
		return next(c)
	}
}

// authenticate verifies the bearer token and loads its user and session.
func (s *server) authenticate() echo.MiddlewareFunc {
	return echojwt.WithConfig(echojwt.Config{
		ContextKey: claimsKey,
		ParseTokenFunc: func(_ *echo.Context, token string) (any, error) {
			return s.accounts.Tokens.ParseAccessToken(token)
		},
		ErrorHandler: func(*echo.Context, error) error { return apperror.ErrUnauthenticated },
		SuccessHandler: func(c *echo.Context) error {
			claims, ok := c.Get(claimsKey).(account.Claims)
			if !ok {
				return errors.New("echo-jwt stored no claims")
			}
			actor, err := s.accounts.GetActor(c.Request().Context(), claims.SessionID)
			if err != nil {
				return err
			}
			storeInRequest(c, actorKey{}, actor)
			return nil
		},
	})
}

func requireRole(operation operation) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			if !operation.allows(getActor(c.Request().Context()).Role) {
				return apperror.ErrForbidden
			}
			return next(c)
		}
	}
}

func storeInRequest(c *echo.Context, key, value any) {
	c.SetRequest(c.Request().WithContext(context.WithValue(c.Request().Context(), key, value)))
}
