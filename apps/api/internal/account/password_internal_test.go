package account

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
)

// A malformed or cheaper hash would make an unknown address answer faster than a known one.
func TestDummyPasswordHash_CostsAsMuchAsStoredHash(t *testing.T) {
	cost, err := bcrypt.Cost([]byte(dummyPasswordHash))

	require.NoError(t, err)
	assert.Equal(t, bcrypt.DefaultCost, cost)
	assert.ErrorIs(t, bcrypt.CompareHashAndPassword([]byte(dummyPasswordHash), []byte("any password")), bcrypt.ErrMismatchedHashAndPassword)
}
