package account

import (
	"fmt"
	"strings"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"rondel/internal/apperror"
)

const (
	minPasswordLength = 10
	maxPasswordBytes  = 72
)

// HashPassword checks the password's length and hashes it. field names it in a validation error.
func HashPassword(field, password string) (string, error) {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return "", apperror.NewInvalidField(field, fmt.Sprintf("Use at least %d characters.", minPasswordLength))
	}
	if len(password) > maxPasswordBytes {
		return "", apperror.NewInvalidField(field, fmt.Sprintf("Use a shorter password: the limit is %d bytes.", maxPasswordBytes))
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// dummyPasswordHash is compared for an unknown address, so that timing does not reveal accounts.
const dummyPasswordHash = "$2a$10$000000000000000000000uGq3Vn1mC0bB8o7kS5yQe2wZr4xTj9Ha"

// matchesPassword checks the length itself, because bcrypt compares only the first 72 bytes.
func matchesPassword(hash, password string) bool {
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil && len(password) <= maxPasswordBytes
}

func normalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}
