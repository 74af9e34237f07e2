package gs1_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rondel/internal/gs1"
)

// fixture is shared with the app, which implements the same normalisation.
type fixture struct {
	Cases []struct {
		ID, Input string
		Expected  struct{ GTIN14 string }
	}
	LookupKeys []struct{ Input, Expected string }
}

func loadFixture(t *testing.T) fixture {
	content, err := os.ReadFile("../../../../tests/fixtures/gs1.json")
	require.NoError(t, err)
	var loaded fixture
	require.NoError(t, json.Unmarshal(content, &loaded))
	require.NotEmpty(t, loaded.Cases)
	require.NotEmpty(t, loaded.LookupKeys)
	return loaded
}

func TestFindGTIN_MatchesFixture(t *testing.T) {
	for _, scanCase := range loadFixture(t).Cases {
		t.Run(scanCase.ID, func(t *testing.T) {
			actual, isFound := gs1.FindGTIN(scanCase.Input)

			assert.Equal(t, scanCase.Expected.GTIN14, actual)
			assert.Equal(t, scanCase.Expected.GTIN14 != "", isFound)
		})
	}
}

func TestBuildLookupKey_MatchesFixture(t *testing.T) {
	for _, keyCase := range loadFixture(t).LookupKeys {
		assert.Equal(t, keyCase.Expected, gs1.BuildLookupKey(keyCase.Input), keyCase.Input)
	}
}
