// Package displaytext formats the values that messages and descriptions quote.
package displaytext

const maxExcerptLength = 80

// AppendUnit returns "12 mm" or "6%", as the app writes them.
func AppendUnit(value, unit string) string {
	if unit == "" || unit == "%" {
		return value + unit
	}
	return value + " " + unit
}

// Truncate ends text with an ellipsis after maxExcerptLength characters.
func Truncate(text string) string {
	characterCount := 0
	for offset := range text {
		if characterCount++; characterCount > maxExcerptLength {
			return text[:offset] + "…"
		}
	}
	return text
}
