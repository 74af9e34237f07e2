package displaytext

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// Normalize removes the differences that a reader cannot see and a comparison would not match.
func Normalize(text string) string {
	return TrimPadding(strings.ReplaceAll(norm.NFC.String(text), "\u00a0", " "))
}

// TrimPadding removes surrounding white space, zero-width characters and the DOS end-of-file mark.
func TrimPadding(text string) string {
	return strings.TrimFunc(text, func(character rune) bool {
		return unicode.IsSpace(character) || character == '\x1a' || (character > unicode.MaxASCII && unicode.Is(unicode.Cf, character))
	})
}
