package displaytext_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"rondel/internal/displaytext"
)

func TestAppendUnit_SeparatesEveryUnitButPercent(t *testing.T) {
	for unit, expected := range map[string]string{"mm": "6 mm", "%": "6%", "": "6"} {
		assert.Equal(t, expected, displaytext.AppendUnit("6", unit))
	}
}

func TestTruncate_CountsCharactersAndNotBytes(t *testing.T) {
	longestText := strings.Repeat("ü", 80)

	assert.Equal(t, longestText, displaytext.Truncate(longestText))
	assert.Equal(t, longestText+"…", displaytext.Truncate(longestText+"ü"))
}
