package account

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"rondel/internal/apperror"
)

const (
	accessTokenLifetime  = 15 * time.Minute
	refreshTokenLifetime = 30 * 24 * time.Hour
	accessAudience       = "access"
	refreshAudience      = "refresh"
)

// Claims is the content of an access or refresh token. The audience tells them apart.
type Claims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

// Tokens signs and verifies JWTs.
type Tokens struct {
	Secret []byte
	Clock  clockwork.Clock
}

// SignAccessToken returns a new access token for the session.
func (t Tokens) SignAccessToken(sessionID uuid.UUID) (string, error) {
	return t.sign(accessAudience, accessTokenLifetime, sessionID, uuid.New())
}

// ParseAccessToken returns the claims of a valid access token, or apperror.ErrUnauthenticated.
func (t Tokens) ParseAccessToken(token string) (Claims, error) {
	return t.parse(accessAudience, token)
}

func (t Tokens) sign(audience string, lifetime time.Duration, sessionID, tokenID uuid.UUID) (string, error) {
	claims := Claims{SessionID: sessionID, RegisteredClaims: jwt.RegisteredClaims{
		ID:        tokenID.String(),
		Audience:  jwt.ClaimStrings{audience},
		ExpiresAt: jwt.NewNumericDate(t.Clock.Now().Add(lifetime)),
	}}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(t.Secret)
	if err != nil {
		return "", fmt.Errorf("sign %s token: %w", audience, err)
	}
	return token, nil
}

func (t Tokens) parse(audience, token string) (Claims, error) {
	var claims Claims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return t.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(audience), jwt.WithExpirationRequired(), jwt.WithTimeFunc(t.Clock.Now))
	if err != nil {
		return Claims{}, apperror.ErrUnauthenticated
	}
	return claims, nil
}
